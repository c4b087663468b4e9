import type {Workout} from '../model';
import {roundMs} from '../timing/rounding';
import {ranked} from '../timing/standings';

export interface Place {
  rank: number;
  name: string;
  bestMs: number;
}

/** The three lowest best times, from the cached summary. Times that are shown alike share a rank. */
export const topThree = ({summary, roster, resolutionMs}: Workout): Place[] =>
  ranked(
    summary.slice(0, 3),
    (a, b) => roundMs(a.bestMs, resolutionMs) - roundMs(b.bestMs, resolutionMs),
  ).map(({item, rank}) => ({
    rank,
    name:
      roster.find(({athleteId}) => athleteId === item.athleteId)?.name ?? '',
    bestMs: item.bestMs,
  }));
