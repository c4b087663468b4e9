import {ranked} from '../timing/standings';
import type {Discipline} from './disciplines';
import type {Mark} from './marks';
import {bestMarks} from './marks';

export interface Place extends Mark {
  rank: number;
  gapMs: number;
}

/** Each athlete's best lap from `firstDay` on. Of two who share a rank, the earlier stands first. */
export function leaderboardOf(
  {workouts}: Discipline,
  firstDay: string,
): Place[] {
  const marks = bestMarks(
    workouts.filter(({localDate}) => localDate >= firstDay),
  );
  const places = ranked(
    [...marks.values()].sort(
      (a, b) => a.workout.startedAt - b.workout.startedAt,
    ),
    (a, b) => a.shownMs - b.shownMs,
  );
  const leaderMs = places[0]?.item.shownMs ?? 0;
  return places.map(({item, rank}) => ({
    ...item,
    rank,
    gapMs: item.shownMs - leaderMs,
  }));
}
