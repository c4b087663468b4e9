import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {wallClockOf} from '../../domain/format/dates';
import {useServices} from '../core';

const CHECK_EVERY_MS = 60_000;

function onTimePassing(check: () => void): () => void {
  const timer = setInterval(check, CHECK_EVERY_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The device's day as `YYYY-MM-DD`, which moves on at midnight. */
export function useToday(): string {
  const {clock} = useServices().platform;
  return useSyncExternalStore(
    onTimePassing,
    () => wallClockOf(clock.now()).localDate,
  );
}
