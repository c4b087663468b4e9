import moment from 'moment';
import type {Workout} from '../model';
import {within} from './filters';

export interface MonthFigures {
  workoutCount: number;
  lapCount: number;
  activeDays: number;
  days: number;
}

/** The first and the last day of the month, or of the week from Monday, that a day is in. */
export const spanAround = (
  day: string,
  unit: 'month' | 'isoWeek',
): {from: string; to: string} => ({
  from: moment.utc(day).startOf(unit).format(moment.HTML5_FMT.DATE),
  to: moment.utc(day).endOf(unit).format(moment.HTML5_FMT.DATE),
});

export function countByDay(workouts: readonly Workout[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const {localDate} of workouts) {
    counts.set(localDate, (counts.get(localDate) ?? 0) + 1);
  }
  return counts;
}

export function monthFigures(
  workouts: readonly Workout[],
  day: string,
): MonthFigures {
  const inMonth = within(workouts, spanAround(day, 'month'));
  return {
    workoutCount: inMonth.length,
    lapCount: inMonth
      .flatMap(({summary}) => summary)
      .reduce((sum, {lapCount}) => sum + lapCount, 0),
    activeDays: countByDay(inMonth).size,
    days: moment.utc(day).daysInMonth(),
  };
}
