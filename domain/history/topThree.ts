import type {RosterEntry, Workout} from '../model';
import {roundMs} from '../timing/rounding';
import {ranked} from '../timing/standings';

export interface Place {
  rank: number;
  name: string;
  bestMs: number;
}

/** A workout, or as much of one as the preview of a share has. */
export interface Summarised extends Pick<Workout, 'summary' | 'resolutionMs'> {
  roster: Pick<RosterEntry, 'athleteId' | 'name'>[];
}

/** The three lowest best times, from the cached summary. Times that are shown alike share a rank. */
export const topThree = ({
  summary,
  roster,
  resolutionMs,
}: Summarised): Place[] =>
  ranked(
    summary.slice(0, 3),
    (a, b) => roundMs(a.bestMs, resolutionMs) - roundMs(b.bestMs, resolutionMs),
  ).map(({item, rank}) => ({
    rank,
    name:
      roster.find(({athleteId}) => athleteId === item.athleteId)?.name ?? '',
    bestMs: item.bestMs,
  }));
