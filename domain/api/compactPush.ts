import type {Workout} from '../model';
import {isWorkout} from '../model';
import {API_LIMITS} from './limits';
import type {PushBody} from './sync';

// Replies are gzipped, but a phone would take a second to gzip a season in JavaScript. So a push
// leaves out the repetition itself: workouts name their exercise and their athletes by a place in
// the body's `shared` list, and each line of a summary is a list of five numbers.

export function compactPush({since, changes}: PushBody): unknown {
  const places = new Map<string, number>();
  const placeOf = (part: object): number => {
    const text = JSON.stringify(part);
    return places.get(text) ?? places.set(text, places.size).size - 1;
  };
  const compact = ({exercise, roster, summary, ...rest}: Workout): object => ({
    ...rest,
    exercise: placeOf(exercise),
    roster: roster.map(placeOf),
    summary: summary.map(line => {
      const place = roster.findIndex(one => one.athleteId === line.athleteId);
      return place < 0
        ? line
        : [place, line.lapCount, line.bestMs, line.slowestMs, line.averageMs];
    }),
  });
  return {
    since,
    changes: changes.map(({data, ...change}) => ({
      ...change,
      data: data && isWorkout(data) ? compact(data) : data,
    })),
    shared: [...places.keys()],
  };
}

/**
 * Undoes that for one push, and lets other data pass. It runs before validation, so it throws at
 * nonsense, and at parts that add up to more than a request may hold.
 */
export function createExpander(shared: string[]): (data: unknown) => unknown {
  let room: number = API_LIMITS.requestBytes;
  // The same object each time, by which validation knows an athlete whom it has checked.
  const parts = new Map<string, unknown>();
  const partAt = (place: number): unknown => {
    const text = shared[place] ?? '';
    room -= text.length;
    if (!(room >= 0)) {
      throw new RangeError('The shared parts add up to too much');
    }
    return parts.get(text) ?? parts.set(text, JSON.parse(text)).get(text);
  };
  return data => {
    if (typeof Object(data).exercise !== 'number') {
      return data;
    }
    const {exercise, roster: places, summary, ...rest} = Object(data);
    const roster = places.map(partAt);
    return {
      ...rest,
      exercise: partAt(exercise),
      roster,
      summary: summary.map((line: unknown) => {
        if (!Array.isArray(line)) {
          return line;
        }
        const [place, lapCount, bestMs, slowestMs, averageMs] = line;
        const {athleteId} = roster[place];
        return {athleteId, lapCount, bestMs, slowestMs, averageMs};
      }),
    };
  };
}
