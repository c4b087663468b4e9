import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {lazyScreen} from './lazyScreen';
import {Routes, type LibraryStackParams} from './routes';
import {stackProps} from './ScreenFrame';

const Stack = createNativeStackNavigator<LibraryStackParams>();

const Library = lazyScreen(
  async () =>
    (await import('../screens/Library/LibraryContainer')).LibraryContainer,
);

export const LibraryStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.LIBRARY} component={Library} />
  </Stack.Navigator>
);
