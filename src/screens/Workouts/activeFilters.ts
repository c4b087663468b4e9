import {SPORT_LABELS} from '../../../domain/format';
import {formatDay, formatMonth} from '../../../domain/format/dates';
import {FACETS, type Filters} from '../../../domain/history';
import type {History} from './useHistory';

/** The date ranges that take one tap. */
export const RECENT_DAYS = [7, 30];

interface ActiveFilter {
  label: string;
  remove: () => void;
}

function datesInWords(
  dates: Filters['dates'],
  today: string,
): string | undefined {
  if (typeof dates === 'number') {
    return `Last ${dates} days`;
  }
  const [from, to] = [dates?.from, dates?.to].map(day =>
    day ? formatDay(day, today) : undefined,
  );
  if (from && to) {
    return `${from} to ${to}`;
  }
  return from ? `From ${from}` : to && `Up to ${to}`;
}

/** How the calendar narrows the list, if it does. */
export function calendarFilter({
  pickedDay,
  listedUntil,
  today,
  dayPicked,
  pageTurned,
}: History): ActiveFilter | null {
  if (pickedDay) {
    return {label: formatDay(pickedDay, today), remove: () => dayPicked(null)};
  }
  return listedUntil
    ? {
        label: `Up to ${formatMonth(listedUntil)}`,
        remove: () => pageTurned(null),
      }
    : null;
}

/** Everything that keeps a workout off the list, in words. */
export function activeFilters(history: History): ActiveFilter[] {
  const {filters, today, filtersChanged} = history;
  const filter = (
    label: string | undefined,
    without: Partial<Filters>,
  ): ActiveFilter | null =>
    label ? {label, remove: () => filtersChanged(without)} : null;
  return [
    calendarFilter(history),
    ...filters.sports.map(sport =>
      filter(SPORT_LABELS[sport], {
        sports: filters.sports.filter(other => other !== sport),
      }),
    ),
    ...FACETS.map(facet => filter(filters[facet]?.name, {[facet]: null})),
    filter(datesInWords(filters.dates, today), {dates: null}),
  ].filter(each => each !== null);
}
