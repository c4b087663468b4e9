import {useMemo} from 'react';
import type {Formatter} from '../../../domain/format';
import type {Workout} from '../../../domain/model';
import {useFormatter} from '../../hooks/useFormatter';
import {usePersonalBests} from '../../hooks/usePersonalBests';

/** What every row and tile of a session needs. A detection does not change it. */
export interface Scene {
  workout: Workout;
  format: Formatter;
  beatsBest: (athleteId: string, lapMs: number | null) => boolean;
}

export function useScene(workout: Workout): Scene {
  const format = useFormatter(workout.resolutionMs);
  const beatsBest = usePersonalBests(workout);
  return useMemo(
    () => ({workout, format, beatsBest}),
    [workout, format, beatsBest],
  );
}
