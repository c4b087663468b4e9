import {shiftDay} from '../format/dates';

const SPANS = {
  week: [1, 'week'],
  month: [1, 'month'],
  quarter: [3, 'month'],
  year: [1, 'year'],
} as const;

export type Period = keyof typeof SPANS | 'all';

/** The first day of a period that ends today. That of `all` sorts before every day. */
export function firstDayOf(period: Period, today: string): string {
  if (period === 'all') {
    return '';
  }
  const [amount, unit] = SPANS[period];
  return shiftDay(shiftDay(today, -amount, unit), 1);
}
