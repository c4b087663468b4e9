import {shiftDay} from '../format/dates';
import type {Sport, Workout} from '../model';

export const FACETS = ['exercise', 'team', 'athlete'] as const;
export type Facet = (typeof FACETS)[number];

/** An exercise, a team or an athlete. One that the library does not have goes by its name alone. */
export interface Named {
  id: string | null;
  name: string;
}

/** Days as `YYYY-MM-DD`, both included. Null leaves that end open. */
export interface DaySpan {
  from: string | null;
  to: string | null;
}

export interface Filters extends Record<Facet, Named | null> {
  /** Any of these. None means every sport. */
  sports: Sport[];
  /** A number is that many days, up to today. */
  dates: DaySpan | number | null;
}

export const NO_FILTERS: Filters = {
  sports: [],
  exercise: null,
  team: null,
  athlete: null,
  dates: null,
};

export function spanOf(dates: Filters['dates'], today: string): DaySpan {
  return typeof dates === 'number'
    ? {from: shiftDay(today, 1 - dates), to: today}
    : (dates ?? {from: null, to: null});
}

export const isDayInSpan = (day: string, {from, to}: DaySpan): boolean =>
  (!from || day >= from) && (!to || day <= to);

export const within = <T extends Workout>(
  workouts: readonly T[],
  span: DaySpan,
): readonly T[] =>
  span.from || span.to
    ? workouts.filter(({localDate}) => isDayInSpan(localDate, span))
    : workouts;

const NAMED_IN: Record<Facet, (workout: Workout) => Named[]> = {
  exercise: ({exerciseId, exercise}) => [{id: exerciseId, name: exercise.name}],
  team: ({teamId, teamName}) =>
    teamName === null ? [] : [{id: teamId, name: teamName}],
  athlete: ({roster}) =>
    roster.map(({athleteId, name}) => ({id: athleteId, name})),
};

/** The workouts that pass every filter, in their own order. */
export function filterWorkouts<T extends Workout>(
  workouts: readonly T[],
  filters: Filters,
  today: string,
): readonly T[] {
  let passing = within(workouts, spanOf(filters.dates, today));
  if (filters.sports.length > 0) {
    passing = passing.filter(({exercise}) =>
      filters.sports.includes(exercise.sport),
    );
  }
  for (const facet of FACETS) {
    const wanted = filters[facet];
    if (wanted) {
      const by = wanted.id === null ? 'name' : 'id';
      passing = passing.filter(workout =>
        NAMED_IN[facet](workout).some(named => named[by] === wanted[by]),
      );
    }
  }
  return passing;
}

/** What a facet can be filtered by: the library, then what only past workouts still name. */
export function choicesOf(
  facet: Facet,
  workouts: readonly Workout[],
  library: readonly Named[],
): Named[] {
  const known = new Set(library.map(({id}) => id));
  const others = new Set<string>();
  for (const workout of workouts) {
    for (const {id, name} of NAMED_IN[facet](workout)) {
      if (!known.has(id)) {
        others.add(name);
      }
    }
  }
  return [
    ...library.map(({id, name}) => ({id, name})),
    ...[...others].sort().map(name => ({id: null, name})),
  ];
}
