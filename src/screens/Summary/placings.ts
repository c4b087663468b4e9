import {countOf, getLapNoun} from '../../../domain/format';
import type {Standing} from '../../../domain/timing';
import type {Scene} from '../Live/useScene';

/** An athlete's result, in words. */
export interface Placing {
  athleteId: string;
  name: string;
  rank: number | null;
  time: string;
  /** The speed of the best lap, or in a race the gap. */
  aside: string;
  isPersonalBest: boolean;
}

export const placingsOf = (
  {workout, format, beatsBest}: Scene,
  standings: readonly Standing[],
): Placing[] =>
  standings.map(
    ({
      athlete: {athleteId, name},
      rank,
      rankedMs,
      gapMs,
      bestLap,
      lapCount,
    }) => {
      // In a race, one who stopped short of the leader has no gap: their laps explain their time.
      const behind =
        gapMs === null
          ? countOf(lapCount, getLapNoun(workout.exercise))
          : format.gap(gapMs || null);
      return {
        athleteId,
        name,
        rank,
        time: format.time(rankedMs),
        aside:
          workout.exercise.rankBy === 'total'
            ? behind
            : format.speedWithUnit(bestLap && bestLap.speedMps),
        isPersonalBest: beatsBest(athleteId, bestLap && bestLap.lapMs),
      };
    },
  );
