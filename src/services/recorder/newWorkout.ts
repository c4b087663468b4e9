import {wallClockOf} from '../../../domain/format/dates';
import type {Athlete, RosterEntry, Workout} from '../../../domain/model';
import {RECEIVER_RESOLUTION_MS} from '../../../domain/model';
import type {SessionPlan} from './types';

export const rosterEntryOf = ({
  id,
  name,
  chipId,
  maxHr,
}: Athlete): RosterEntry => ({
  athleteId: id,
  name,
  chipId,
  maxHr,
});

/** A workout at its Start, with copies of all that the library may change later. */
export function newWorkout(
  id: string,
  {exercise, team, athletes}: SessionPlan,
  startedAt: number,
): Workout {
  const {name, sport, mode, metrics, segments, rankBy, lapsPerRun, restAfterS} =
    exercise;
  return {
    id,
    title: name,
    note: '',
    exerciseId: exercise.id,
    exercise: {
      name,
      sport,
      mode,
      metrics,
      segments,
      rankBy,
      lapsPerRun,
      restAfterS,
    },
    teamId: team?.id ?? null,
    teamName: team?.name ?? null,
    roster: athletes.map(rosterEntryOf),
    startedAt,
    endedAt: null,
    ...wallClockOf(startedAt),
    resolutionMs: RECEIVER_RESOLUTION_MS,
    corrections: [],
    detectionCount: 0,
    summary: [],
  };
}
