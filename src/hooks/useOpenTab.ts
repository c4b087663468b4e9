import {
  type NavigatorScreenParams,
  useNavigation,
} from '@react-navigation/native';
import {useCallback} from 'react';
import {Routes, type TabParams} from '../navigation/routes';

type Place = NavigatorScreenParams<TabParams>;

/** Goes to a place in the tabs from anywhere, closing whatever covers them. */
export function useOpenTab(): (place: Place) => void {
  const navigation = useNavigation();
  return useCallback(
    place => navigation.navigate(Routes.TABS, place, {pop: true}),
    [navigation],
  );
}
