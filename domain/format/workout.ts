import type {Workout} from '../model';
import {countOf} from './count';

/** The lone athlete, or else the team. */
export function whoTrained({
  roster,
  teamName,
}: Pick<Workout, 'roster' | 'teamName'>): string {
  const solo = roster.length === 1 ? roster[0] : undefined;
  return solo?.name ?? teamName ?? countOf(roster.length, 'athlete');
}
