import type {TimingRules, Workout} from '../model';
import type {Lap} from '../timing';
import {isEachLapARun} from '../timing/course';
import {countOf} from './count';

/** The lone athlete, or else the team. */
export function whoTrained({
  roster,
  teamName,
}: Pick<Workout, 'roster' | 'teamName'>): string {
  const solo = roster.length === 1 ? roster[0] : undefined;
  return solo?.name ?? teamName ?? countOf(roster.length, 'athlete');
}

/** `Run 2, lap 3`, or `Run 2` where every lap is a run. */
export const lapName = ({run, number}: Lap, rules: TimingRules): string =>
  isEachLapARun(rules) ? `Run ${run}` : `Run ${run}, lap ${number}`;
