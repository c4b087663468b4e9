import type {AthleteSummary, Workout} from '../model';
import {roundMs} from '../timing/rounding';

/** An athlete's best lap of one workout. */
export interface Mark {
  workout: Workout;
  athleteId: string;
  bestMs: number;
  /** Marks compare as they are shown, each at its own workout's resolution. */
  shownMs: number;
}

export const markOf = (
  workout: Workout,
  {athleteId, bestMs}: AthleteSummary,
): Mark => ({
  workout,
  athleteId,
  bestMs,
  shownMs: roundMs(bestMs, workout.resolutionMs),
});

/** Equalling a best does not take it. */
export const better = (earlier: Mark | undefined, later: Mark): Mark =>
  earlier && earlier.shownMs <= later.shownMs ? earlier : later;

/** By athlete id, from workouts that are given oldest first. */
export function bestMarks(workouts: readonly Workout[]): Map<string, Mark> {
  const bests = new Map<string, Mark>();
  for (const workout of workouts) {
    for (const summary of workout.summary) {
      const {athleteId} = summary;
      bests.set(
        athleteId,
        better(bests.get(athleteId), markOf(workout, summary)),
      );
    }
  }
  return bests;
}
