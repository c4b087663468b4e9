import type {RankBy} from '../model';
import type {AthleteFigures, Standing} from './results';
import {roundMs} from './rounding';

/** Sorts, and gives equal items one rank: 1, 2, 2, 4. Equal items keep their order. */
export function ranked<T>(
  items: readonly T[],
  compare: (a: T, b: T) => number,
): {item: T; rank: number}[] {
  const places: {item: T; rank: number}[] = [];
  for (const item of [...items].sort(compare)) {
    const ahead = places.at(-1);
    const tied = ahead && compare(ahead.item, item) === 0;
    places.push({item, rank: tied ? ahead.rank : places.length + 1});
  }
  return places;
}

/** The ranked athletes, then those without a lap in the roster's order. */
export function rankAthletes(
  athletes: readonly AthleteFigures[],
  rankBy: RankBy,
  resolutionMs: number,
): Standing[] {
  const entries = athletes.flatMap(figures => {
    if (!figures.bestLap) {
      return [];
    }
    const race = rankBy === 'total' ? figures.furthest : null;
    const rankedMs = race?.splitMs ?? figures.bestLap.lapMs;
    return {
      figures,
      rankedMs,
      shownMs: roundMs(rankedMs, resolutionMs),
      segments: race?.segments ?? 0,
    };
  });
  const places = ranked(
    entries,
    (a, b) => b.segments - a.segments || a.shownMs - b.shownMs,
  );
  const leader = places[0]?.item;
  return [
    ...places.map(({item, rank}) => ({
      ...item.figures,
      rank,
      rankedMs: item.rankedMs,
      gapMs:
        item.segments === leader?.segments
          ? item.shownMs - leader.shownMs
          : null,
    })),
    ...athletes
      .filter(({bestLap}) => !bestLap)
      .map(figures => ({...figures, rank: null, rankedMs: null, gapMs: null})),
  ];
}
