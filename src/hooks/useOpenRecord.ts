import type {RecordKind} from '../../domain/model';
import {Routes} from '../navigation/routes';
import {useOpenTab} from './useOpenTab';

export const RECORD_SCREENS = {
  athlete: Routes.ATHLETE_EDITOR,
  team: Routes.TEAM_EDITOR,
  exercise: Routes.EXERCISE_EDITOR,
  workout: Routes.WORKOUT,
} as const;

/** Opens a record on its own tab, with that tab's list under it. */
export function useOpenRecord(): (kind: RecordKind, id: string) => void {
  const openTab = useOpenTab();
  return (kind, id) => {
    const overList = {params: {id}, initial: false};
    openTab(
      kind === 'workout'
        ? {
            screen: Routes.WORKOUTS_TAB,
            params: {screen: RECORD_SCREENS[kind], ...overList},
          }
        : {
            screen: Routes.LIBRARY_TAB,
            params: {screen: RECORD_SCREENS[kind], ...overList},
          },
    );
  };
}
