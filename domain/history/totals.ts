import type {AthleteFigures} from '../timing';

export type Totals = Pick<
  AthleteFigures,
  'bestLap' | 'slowestMs' | 'averageMs' | 'lapCount' | 'distanceM'
>;

/** Over every lap that counts, whoever ran it. */
export function totalsOf(athletes: readonly Totals[]): Totals {
  const sum = (figureOf: (athlete: Totals) => number | null): number =>
    athletes.reduce((total, athlete) => total + (figureOf(athlete) ?? 0), 0);
  const lapCount = sum(athlete => athlete.lapCount);
  const [bestLap = null] = athletes
    .flatMap(athlete => athlete.bestLap ?? [])
    .sort((a, b) => a.lapMs - b.lapMs);
  // Each athlete's sum is a whole number of milliseconds, which rounding recovers exactly.
  const sumMs = sum(athlete =>
    Math.round((athlete.averageMs ?? 0) * athlete.lapCount),
  );
  return {
    bestLap,
    slowestMs:
      bestLap && Math.max(...athletes.map(({slowestMs}) => slowestMs ?? 0)),
    averageMs: bestLap && sumMs / lapCount,
    lapCount,
    distanceM: sum(({distanceM}) => distanceM) || null,
  };
}
