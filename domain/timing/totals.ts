import type {AthleteSummary} from '../model';

/** Over every lap of a workout that counts, whoever ran it. */
export interface WorkoutTotals {
  lapCount: number;
  bestMs: number | null;
  slowestMs: number | null;
  averageMs: number | null;
}

export function totalsOf(summary: readonly AthleteSummary[]): WorkoutTotals {
  const lapCount = summary.reduce((sum, each) => sum + each.lapCount, 0);
  const sumMs = summary.reduce(
    (sum, each) => sum + Math.round(each.averageMs * each.lapCount),
    0,
  );
  return lapCount === 0
    ? {lapCount, bestMs: null, slowestMs: null, averageMs: null}
    : {
        lapCount,
        bestMs: Math.min(...summary.map(({bestMs}) => bestMs)),
        slowestMs: Math.max(...summary.map(({slowestMs}) => slowestMs)),
        averageMs: sumMs / lapCount,
      };
}
