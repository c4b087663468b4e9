import {LIMITS} from './limits';
import type {AnyRecord} from './record';
import {isAthlete, isWorkout} from './record';

const SUFFIX = ' (copy)';
const HALF_AN_EMOJI = /[\ud800-\udbff]$/;

/** Cuts a long name, so that the copy's name is a valid one too. */
export const copyName = (name: string): string =>
  name
    .slice(0, LIMITS.nameLength - SUFFIX.length)
    .replace(HALF_AN_EMOJI, '')
    .trimEnd() + SUFFIX;

/** What keeps the losing side of a conflict. A chip stays with the original athlete. */
export function copyOf(record: AnyRecord, id: string): AnyRecord {
  if (isWorkout(record)) {
    return {...record, id, title: copyName(record.title)};
  }
  const name = copyName(record.name);
  return isAthlete(record)
    ? {...record, id, name, chipId: null}
    : {...record, id, name};
}
