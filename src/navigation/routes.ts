import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export const Routes = {
  ONBOARDING: 'Onboarding',
  SIGN_IN: 'SignIn',
  SIGN_UP: 'SignUp',
  VERIFY: 'Verify',
  RESET: 'Reset',
  NEW_PASSWORD: 'NewPassword',
  FULL_SCREEN: 'FullScreen',
  TABS: 'Tabs',

  WORKOUTS_TAB: 'WorkoutsTab',
  WORKOUTS: 'Workouts',
  WORKOUT: 'Workout',

  SESSION_TAB: 'SessionTab',
  NEW_SESSION: 'NewSession',
  LIVE: 'Live',
  SUMMARY: 'Summary',

  LIBRARY_TAB: 'LibraryTab',
  LIBRARY: 'Library',
  EXERCISE_EDITOR: 'ExerciseEditor',
  TEAM_EDITOR: 'TeamEditor',
  ATHLETE_EDITOR: 'AthleteEditor',
  PROGRESS: 'Progress',
  LEADERBOARD: 'Leaderboard',
  INBOX: 'Inbox',
  IMPORT: 'Import',

  SETTINGS_TAB: 'SettingsTab',
  SETTINGS: 'Settings',
  ACCOUNT: 'Account',
  SYNC: 'Sync',
  SETUP: 'Setup',
  SUPPORT: 'Support',
  CONTACT: 'Contact',
} as const;

/** `id` is a record's, or `new`. */
type EditorParams = {id: string; copyOf?: string};

export type WorkoutsStackParams = {
  [Routes.WORKOUTS]: undefined;
  /** With `athlete`, that member's laps take the place of the team's standings. */
  [Routes.WORKOUT]: {id: string; athlete?: string};
};

export type SessionStackParams = {
  [Routes.NEW_SESSION]: undefined;
  [Routes.LIVE]: undefined;
  [Routes.SUMMARY]: {id: string};
};

export type LibraryStackParams = {
  [Routes.LIBRARY]: {shelf?: 'exercises' | 'teams' | 'athletes'} | undefined;
  [Routes.EXERCISE_EDITOR]: EditorParams;
  [Routes.TEAM_EDITOR]: EditorParams;
  [Routes.ATHLETE_EDITOR]: EditorParams;
  [Routes.PROGRESS]: {athleteId: string};
  [Routes.LEADERBOARD]: {exerciseId: string};
  [Routes.INBOX]: undefined;
  [Routes.IMPORT]: undefined;
  /** Here too, so that Back returns to the trend or the leaderboard that opened it. */
  [Routes.WORKOUT]: WorkoutsStackParams[typeof Routes.WORKOUT];
};

export type LibraryScreenProps<Name extends keyof LibraryStackParams> =
  NativeStackScreenProps<LibraryStackParams, Name>;

export type SettingsStackParams = {
  [Routes.SETTINGS]: undefined;
  [Routes.ACCOUNT]: undefined;
  [Routes.SYNC]: undefined;
  [Routes.SETUP]: undefined;
  [Routes.SUPPORT]: undefined;
  [Routes.CONTACT]: undefined;
};

export type TabParams = {
  [Routes.WORKOUTS_TAB]: NavigatorScreenParams<WorkoutsStackParams> | undefined;
  [Routes.SESSION_TAB]: NavigatorScreenParams<SessionStackParams> | undefined;
  [Routes.LIBRARY_TAB]: NavigatorScreenParams<LibraryStackParams> | undefined;
  [Routes.SETTINGS_TAB]: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** The address that a code was mailed to, so that it outlives a reload. */
type CodeParams = {sentTo: string} | undefined;

export type RootStackParams = {
  [Routes.ONBOARDING]: undefined;
  [Routes.SIGN_IN]: undefined;
  [Routes.SIGN_UP]: undefined;
  [Routes.VERIFY]: CodeParams;
  [Routes.RESET]: undefined;
  [Routes.NEW_PASSWORD]: CodeParams;
  [Routes.FULL_SCREEN]: undefined;
  [Routes.TABS]: NavigatorScreenParams<TabParams> | undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
