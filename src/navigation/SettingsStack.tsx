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
const Setup = lazyScreen(
  async () =>
    (await import('../screens/Onboarding/SetupContainer')).SetupContainer,
);
const Support = lazyScreen(
  async () =>
    (await import('../screens/Support/SupportContainer')).SupportContainer,
);
const Account = lazyScreen(
  async () =>
    (await import('../screens/Account/AccountContainer')).AccountContainer,
);
const Sync = lazyScreen(
  async () => (await import('../screens/Sync/SyncContainer')).SyncContainer,
);
const Contact = lazyScreen(
  async () =>
    (await import('../screens/Contact/ContactContainer')).ContactContainer,
);

export const SettingsStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.SETTINGS} component={Settings} />
    <Stack.Screen name={Routes.SETUP} component={Setup} />
    <Stack.Screen name={Routes.SUPPORT} component={Support} />
    <Stack.Screen name={Routes.ACCOUNT} component={Account} />
    <Stack.Screen name={Routes.SYNC} component={Sync} />
    <Stack.Screen name={Routes.CONTACT} component={Contact} />
  </Stack.Navigator>
);
