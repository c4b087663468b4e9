import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {lazyScreen} from './lazyScreen';
import {Routes, type SettingsStackParams} from './routes';
import {stackProps} from './ScreenFrame';

const Stack = createNativeStackNavigator<SettingsStackParams>();

const Settings = lazyScreen(
  async () =>
    (await import('../screens/Settings/SettingsContainer')).SettingsContainer,
);

export const SettingsStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.SETTINGS} component={Settings} />
  </Stack.Navigator>
);
