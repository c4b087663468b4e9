import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useAppSelector, useServices} from '../core';
import {Routes} from '../navigation/routes';
import {selectSessionPhase} from '../screens/Live/live.slice';

/**
 * For the tabs: whether a session runs. While one does, the screen stays awake. A launch in the
 * middle of one opens Live, unless a browser was given the address of another screen.
 */
export function useRunningSession(): boolean {
  const navigation = useNavigation();
  const {keepAwake} = useServices().platform;
  const phase = useAppSelector(selectSessionPhase);
  const isRunning = phase === 'running';
  const isLaunching = useRef(!getFocusedRouteNameFromRoute(useRoute()));

  useEffect(() => {
    if (isLaunching.current && phase === 'running' && navigation.isFocused()) {
      navigation.navigate(Routes.TABS, {screen: Routes.SESSION_TAB});
    }
    isLaunching.current &&= phase === 'loading';
  }, [navigation, phase]);

  useEffect(
    () => (isRunning ? keepAwake.hold() : undefined),
    [isRunning, keepAwake],
  );

  return isRunning;
}
