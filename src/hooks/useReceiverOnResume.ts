import {useCallback} from 'react';
import type {AppStateStatus} from 'react-native';
import useAppState from 'react-native-appstate-hook';
import {useServices} from '../core';

/** Reconnects when the app comes back, and lets an idle receiver go when it leaves. */
export function useReceiverOnResume(): void {
  const {receiver} = useServices().platform;

  // The library never calls `onBackground`, and calls `onForeground` too often.
  const onChange = useCallback(
    (status: AppStateStatus) => {
      if (status === 'active') {
        receiver?.retry();
      } else if (status === 'background') {
        receiver?.release();
      }
    },
    [receiver],
  );
  useAppState({onChange});
}
