import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {type RootStackParams, Routes} from './routes';
import {stackProps} from './ScreenFrame';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export const RootStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.TABS} component={TabNavigator} />
  </Stack.Navigator>
);
