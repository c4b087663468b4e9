import {createSelector} from '@reduxjs/toolkit';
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

const NO_STANDINGS: readonly Standing[] = [];

const selectStandings = ({live}: RootState): readonly Standing[] =>
  live?.standings ?? NO_STANDINGS;

const selectStandingsById = createSelector(
  selectStandings,
  standings => new Map(standings.map(each => [each.athlete.athleteId, each])),
);

export const selectStanding = (
  state: RootState,
  athleteId: string,
): Standing | undefined => selectStandingsById(state).get(athleteId);

/** A new list at each call: compare it with `shallowEqual`. */
export const selectRankedIds = (state: RootState): string[] =>
  selectStandings(state).map(({athlete}) => athlete.athleteId);
