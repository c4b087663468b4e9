// Not in this folder's barrel: the watch imports that, and has no use for moment.
import moment from 'moment';
import type {Workout} from '../model';

/** A day as `YYYY-MM-DD` and a time as `HH:mm`, which no change of time zone moves. */
export type WallClock = Pick<Workout, 'localDate' | 'localTime'>;

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

const {DATE, TIME} = moment.HTML5_FMT;

/** In the device's time zone. */
export function wallClockOf(unixMs: number): WallClock {
  const time = moment(unixMs);
  return {localDate: time.format(DATE), localTime: time.format(TIME)};
}

export const shiftDay = (
  day: string,
  amount: number,
  unit: CalendarUnit = 'day',
): string => moment.utc(day).add(amount, unit).format(DATE);

const inSameYear = (a: string, b: string): boolean =>
  a.slice(0, 4) === b.slice(0, 4);

/** `22 Apr`, with the year unless it is that of `today`. */
export const formatDay = (day: string, today: string): string =>
  moment.utc(day).format(inSameYear(day, today) ? 'D MMM' : 'D MMM YYYY');

/** `Today 17:15`, `Yesterday 09:30`, `Tue 20 Apr`, `20 Apr 2024`. */
export function formatWhen(
  {localDate, localTime}: WallClock,
  today: string,
): string {
  if (localDate === today) {
    return `Today ${localTime}`;
  }
  if (localDate === shiftDay(today, -1)) {
    return `Yesterday ${localTime}`;
  }
  return inSameYear(localDate, today)
    ? moment.utc(localDate).format('ddd D MMM')
    : formatDay(localDate, today);
}

/** `Thu 22 Apr 2027, 17:15`. */
export const formatFullDate = ({localDate, localTime}: WallClock): string =>
  `${moment.utc(localDate).format('ddd D MMM YYYY')}, ${localTime}`;

/** `Apr 2027`. */
export const formatMonth = (day: string): string =>
  moment.utc(day).format('MMM YYYY');

/** `Thursday 22 April 2027`, as a screen reader should say it. */
export const spellDay = (day: string): string =>
  moment.utc(day).format('dddd D MMMM YYYY');
