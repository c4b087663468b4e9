import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {lazyScreen} from './lazyScreen';
import {Routes, type SessionStackParams} from './routes';
import {stackProps} from './ScreenFrame';

const Stack = createNativeStackNavigator<SessionStackParams>();

const NewSession = lazyScreen(
  async () =>
    (await import('../screens/NewSession/NewSessionContainer'))
      .NewSessionContainer,
);

export const SessionStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.NEW_SESSION} component={NewSession} />
  </Stack.Navigator>
);
