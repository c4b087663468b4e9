import type {LinkingOptions, PathConfig} from '@react-navigation/native';
import {Platform} from 'react-native';
import {
  type LibraryStackParams,
  type RootStackParams,
  Routes,
  type SessionStackParams,
  type SettingsStackParams,
  type WorkoutsStackParams,
} from './routes';

// Each `initialRouteName` lies under a screen that is opened by its address, so Back leads there.

const workouts: PathConfig<WorkoutsStackParams> = {
  initialRouteName: Routes.WORKOUTS,
  screens: {
    [Routes.WORKOUTS]: 'workouts',
    [Routes.WORKOUT]: 'workouts/:id',
  },
};

const session: PathConfig<SessionStackParams> = {
  initialRouteName: Routes.NEW_SESSION,
  screens: {
    [Routes.NEW_SESSION]: 'session',
    [Routes.LIVE]: 'session/live',
    [Routes.SUMMARY]: 'session/summary/:id',
  },
};

const library: PathConfig<LibraryStackParams> = {
  initialRouteName: Routes.LIBRARY,
  screens: {
    [Routes.LIBRARY]: 'library',
    [Routes.EXERCISE_EDITOR]: 'library/exercises/:id',
    [Routes.TEAM_EDITOR]: 'library/teams/:id',
    [Routes.ATHLETE_EDITOR]: 'library/athletes/:id',
    [Routes.PROGRESS]: 'library/athletes/:athleteId/progress',
    [Routes.LEADERBOARD]: 'library/exercises/:exerciseId/leaderboard',
    [Routes.INBOX]: 'library/inbox',
    [Routes.IMPORT]: 'library/import',
    [Routes.WORKOUT]: 'library/workouts/:id',
  },
};

const settings: PathConfig<SettingsStackParams> = {
  initialRouteName: Routes.SETTINGS,
  screens: {
    [Routes.SETTINGS]: 'settings',
    [Routes.ACCOUNT]: 'settings/account',
    [Routes.SYNC]: 'settings/sync',
    [Routes.SETUP]: 'settings/set-up',
    [Routes.SUPPORT]: 'settings/support',
    [Routes.CONTACT]: 'settings/support/contact',
  },
};

/** Every screen's address on the web. The API shares the origin: keep clear of its API_PATHS. */
export const links: LinkingOptions<RootStackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    initialRouteName: Routes.TABS,
    screens: {
      [Routes.ONBOARDING]: 'welcome',
      [Routes.SIGN_IN]: 'sign-in',
      [Routes.SIGN_UP]: 'sign-up',
      [Routes.VERIFY]: 'sign-up/code',
      [Routes.RESET]: 'reset-password',
      [Routes.NEW_PASSWORD]: 'reset-password/code',
      [Routes.FULL_SCREEN]: 'session/full-screen',
      [Routes.TABS]: {
        screens: {
          [Routes.WORKOUTS_TAB]: workouts,
          [Routes.SESSION_TAB]: session,
          [Routes.LIBRARY_TAB]: library,
          [Routes.SETTINGS_TAB]: settings,
        },
      },
    },
  },
};
