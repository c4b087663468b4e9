import type {FC, PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {LayoutProvider} from '../../components';

/** What any screen needs above it: gestures, the safe area, the keyboard and the app's size. */
export const Surface: FC<PropsWithChildren> = ({children}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <KeyboardProvider>
        <LayoutProvider>{children}</LayoutProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
