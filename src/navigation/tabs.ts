import type {IconName} from '../utils';
import {Routes, type TabParams} from './routes';

interface Tab {
  name: keyof TabParams;
  label: string;
  icon: IconName;
}

export const TABS: readonly Tab[] = [
  {
    name: Routes.WORKOUTS_TAB,
    label: 'Workouts',
    icon: 'calendar-month-outline',
  },
  {name: Routes.SESSION_TAB, label: 'Session', icon: 'timer-outline'},
  {name: Routes.LIBRARY_TAB, label: 'Library', icon: 'bookshelf'},
  {name: Routes.SETTINGS_TAB, label: 'Settings', icon: 'cog-outline'},
];

/** The Session tab's badge while a session runs. Other badges are counts. */
export const LIVE_BADGE = 'live';

/** Pushed screens whose action bar takes the tab bar's place on a phone. */
export const WITHOUT_TAB_BAR: ReadonlySet<string | undefined> = new Set([
  Routes.WORKOUT,
  Routes.SUMMARY,
  Routes.EXERCISE_EDITOR,
  Routes.TEAM_EDITOR,
  Routes.ATHLETE_EDITOR,
  Routes.IMPORT,
  Routes.SETUP,
  Routes.CONTACT,
]);
