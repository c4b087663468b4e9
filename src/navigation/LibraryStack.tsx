import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {FC} from 'react';
import {lazyScreen} from './lazyScreen';
import {Routes, type LibraryStackParams} from './routes';
import {stackProps} from './ScreenFrame';
import {Workout} from './WorkoutsStack';

const Stack = createNativeStackNavigator<LibraryStackParams>();

const Library = lazyScreen(
  async () =>
    (await import('../screens/Library/LibraryContainer')).LibraryContainer,
);
const ExerciseEditor = lazyScreen(
  async () =>
    (await import('../screens/ExerciseEditor/ExerciseEditorContainer'))
      .ExerciseEditorContainer,
);
const TeamEditor = lazyScreen(
  async () =>
    (await import('../screens/TeamEditor/TeamEditorContainer'))
      .TeamEditorContainer,
);
const AthleteEditor = lazyScreen(
  async () =>
    (await import('../screens/AthleteEditor/AthleteEditorContainer'))
      .AthleteEditorContainer,
);
const Progress = lazyScreen(
  async () =>
    (await import('../screens/Progress/ProgressContainer')).ProgressContainer,
);
const Leaderboard = lazyScreen(
  async () =>
    (await import('../screens/Leaderboard/LeaderboardContainer'))
      .LeaderboardContainer,
);
const Import = lazyScreen(
  async () =>
    (await import('../screens/Import/FileImportContainer')).FileImportContainer,
);
const Inbox = lazyScreen(
  async () => (await import('../screens/Inbox/InboxContainer')).InboxContainer,
);

/** Gives each record its own route, so that opening another never replaces an unsaved form. */
const getRecordId = ({params}: {params: {id: string}}): string => params.id;

export const LibraryStack: FC = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name={Routes.LIBRARY} component={Library} />
    <Stack.Screen
      name={Routes.EXERCISE_EDITOR}
      component={ExerciseEditor}
      getId={getRecordId}
    />
    <Stack.Screen
      name={Routes.TEAM_EDITOR}
      component={TeamEditor}
      getId={getRecordId}
    />
    <Stack.Screen
      name={Routes.ATHLETE_EDITOR}
      component={AthleteEditor}
      getId={getRecordId}
    />
    <Stack.Screen name={Routes.PROGRESS} component={Progress} />
    <Stack.Screen name={Routes.LEADERBOARD} component={Leaderboard} />
    <Stack.Screen name={Routes.IMPORT} component={Import} />
    <Stack.Screen name={Routes.INBOX} component={Inbox} />
    <Stack.Screen name={Routes.WORKOUT} component={Workout} />
  </Stack.Navigator>
);
