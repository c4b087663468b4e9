import {isRunning} from '../../../domain/model';
import type {Standing} from '../../../domain/timing';
import type {RootState} from '../../core';
import type {LiveSession} from '../../services/recorder';

// The slice mirrors the recorder: to change it, call `services.recorder`.

export const selectLive = (state: RootState): LiveSession | null => state.live;

/** `loading` lasts from launch until it is known that no session runs, or the session is back. */
export function selectSessionPhase({
  live,
  records,
}: RootState): 'loading' | 'none' | 'running' {
  if (live) {
    return 'running';
  }
  return records.loaded === 'nothing' || records.workout.some(isRunning)
    ? 'loading'
    : 'none';
}

export const selectStanding = (
  state: RootState,
  athleteId: string,
): Standing | undefined =>
  state.live?.standings.find(({athlete}) => athlete.athleteId === athleteId);
