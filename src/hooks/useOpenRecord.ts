import {CommonActions, useNavigation} from '@react-navigation/native';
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
  const navigation = useNavigation();
  const openTab = useOpenTab();

  /** Undefined until the Library stack has handled its first action. */
  const getLibraryStackKey = (): string | undefined => {
    const tabRoutes = navigation.getParent()?.getState()?.routes;
    return tabRoutes?.find(({name}) => name === Routes.LIBRARY_TAB)?.state?.key;
  };

  return (kind, id) => {
    const overList = {params: {id}, initial: false};
    const libraryStackKey = getLibraryStackKey();
    if (kind === 'workout') {
      openTab({
        screen: Routes.WORKOUTS_TAB,
        params: {screen: RECORD_SCREENS[kind], ...overList},
      });
    } else if (libraryStackKey) {
      // An editor that is already open needs `pop`, since a native stack cannot reorder screens.
      // In nested params, `pop` would skip `beforeRemove` and drop unsaved forms above it.
      openTab({screen: Routes.LIBRARY_TAB});
      navigation.dispatch({
        ...CommonActions.navigate(RECORD_SCREENS[kind], {id}, {pop: true}),
        target: libraryStackKey,
      });
    } else {
      openTab({
        screen: Routes.LIBRARY_TAB,
        params: {screen: RECORD_SCREENS[kind], ...overList},
      });
    }
  };
}
