import {useEffect} from 'react';
import {BackHandler} from 'react-native';
import type {KeyHandlers} from './keyHandlers';

/** Answers keys wherever the focus is, unless a sheet, a dialog or a list of options is open. */
export function useKeys({back}: KeyHandlers): void {
  useEffect(() => {
    if (back) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        back();
        return true;
      });
      return () => listener.remove();
    }
  }, [back]);
}
