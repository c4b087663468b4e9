import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {Card, Screen, Skeleton} from '../components';
import {useAppSelector} from '../core';
import {selectSessionPhase} from '../screens/Live/live.slice';
import {lazyScreen} from './lazyScreen';
import {Routes, type SessionStackParams} from './routes';
import {stackProps} from './ScreenFrame';

const Stack = createNativeStackNavigator<SessionStackParams>();

const load = () => import('./sessionScreens');
const NewSession = lazyScreen(async () => (await load()).NewSessionContainer);
const Live = lazyScreen(async () => (await load()).LiveContainer);
const Summary = lazyScreen(async () => (await load()).SummaryContainer);
/** The root stack shows it, over the tabs. */
export const FullScreen = lazyScreen(
  async () => (await load()).FullScreenContainer,
);

/** Live takes New session's place while a session runs, so going back can never end one. */
export const SessionStack: FC = () => {
  const phase = useAppSelector(selectSessionPhase);
  return phase === 'loading' ? (
    <Screen title="Session">
      <Card>
        <Skeleton heading />
      </Card>
    </Screen>
  ) : (
    <Stack.Navigator {...stackProps}>
      {phase === 'running' ? (
        <Stack.Screen name={Routes.LIVE} component={Live} />
      ) : (
        <Stack.Screen name={Routes.NEW_SESSION} component={NewSession} />
      )}
      <Stack.Screen name={Routes.SUMMARY} component={Summary} />
    </Stack.Navigator>
  );
};
