import {shiftDay} from '../format/dates';
import type {AthleteSummary, Workout} from '../model';
import {roundMs} from '../timing/rounding';
import type {Discipline} from './disciplines';
import {disciplinesOf, disciplinesOfExercise} from './disciplines';
import type {Mark} from './marks';
import {bestMarks, better, markOf} from './marks';

/** One athlete's history in one discipline. */
export interface Trend extends Omit<Discipline, 'workouts'> {
  /** Oldest first, and never empty. */
  marks: Mark[];
  best: Mark;
}

/** The discipline that the athlete last trained comes first. */
export function trendsOf(
  workouts: readonly Workout[],
  athleteId: string,
): Trend[] {
  const isTheirs = (summary: AthleteSummary): boolean =>
    summary.athleteId === athleteId;
  return disciplinesOf(
    workouts.filter(({summary}) => summary.some(isTheirs)),
  ).map(({workouts: theirs, ...discipline}) => {
    const marks = theirs.flatMap(workout =>
      workout.summary.filter(isTheirs).map(summary => markOf(workout, summary)),
    );
    return {...discipline, marks, best: marks.reduce(better)};
  });
}

const NEW_FOR_DAYS = 14;

/** Whether the best beat an earlier one, and did so lately. */
export const hasNewBest = ({best, marks}: Trend, today: string): boolean =>
  best !== marks[0] && best.workout.localDate > shiftDay(today, -NEW_FOR_DAYS);

export type BeatsBest = (athleteId: string, lapMs: number | null) => boolean;

type Attempt = Pick<Discipline, 'key' | 'exerciseId'> &
  Pick<Workout, 'startedAt' | 'resolutionMs'>;

/**
 * Reads the history once, and then tells in one look-up whether a lap beats all that its athlete
 * did before the attempt began. A first time beats nothing.
 */
export function againstEarlierBests(
  workouts: readonly Workout[],
  attempt: Attempt,
): BeatsBest {
  const discipline = disciplinesOfExercise(workouts, attempt.exerciseId).find(
    ({key}) => key === attempt.key,
  );
  const bests = bestMarks(
    discipline?.workouts.filter(
      ({startedAt}) => startedAt < attempt.startedAt,
    ) ?? [],
  );
  return (athleteId, lapMs) =>
    lapMs !== null &&
    roundMs(lapMs, attempt.resolutionMs) < (bests.get(athleteId)?.shownMs ?? 0);
}
