import {useAppDispatch} from '../core';
import {Routes} from '../navigation/routes';
import {type Setup, setupChanged} from '../screens/NewSession/setup.slice';
import {useOpenTab} from './useOpenTab';

/** Returns a function that opens the Session tab with `preselection` applied to its form. */
export function useOpenNewSession(): (preselection: Partial<Setup>) => void {
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  return preselection => {
    dispatch(setupChanged(preselection));
    openTab({screen: Routes.SESSION_TAB});
  };
}
