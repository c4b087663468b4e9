import {useMemo} from 'react';
import type {Workout} from '../../domain/model';
import {
  againstEarlierBests,
  type BeatsBest,
  disciplineKey,
} from '../../domain/progress';
import {selectHistory, useAppSelector} from '../core';

/**
 * Tells whether a lap of this workout beats its athlete's earlier best. No lap does until the
 * whole history has loaded, since the best may lie in an old season.
 */
export function usePersonalBests(
  workout: Workout | null | undefined,
): BeatsBest {
  const history = useAppSelector(selectHistory);
  const key = workout ? disciplineKey(workout) : '';
  const {exerciseId = null, startedAt = 0, resolutionMs = 1} = workout ?? {};
  return useMemo(
    () =>
      againstEarlierBests(history ?? [], {
        key,
        exerciseId,
        startedAt,
        resolutionMs,
      }),
    [history, key, exerciseId, startedAt, resolutionMs],
  );
}
