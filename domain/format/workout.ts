import type {Detection, TimingRules, Workout} from '../model';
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

/** The user's word for a row of the lap table. */
export type LapNoun = 'lap' | 'run';

export const getLapNoun = (rules: TimingRules): LapNoun =>
  isEachLapARun(rules) ? 'run' : 'lap';

export const LAP_NOUN_LABELS: Record<LapNoun, string> = {
  lap: 'Lap',
  run: 'Run',
};

/** `Run 2, lap 3`, or `Run 2` where every lap is a run. */
export const lapName = ({run, number}: Lap, rules: TimingRules): string =>
  isEachLapARun(rules) ? `Run ${run}` : `Run ${run}, lap ${number}`;

/** Null if there are none. A last batch that cannot be read may be counted as a full one. */
export const unreadPassesNote = (count: number): string | null =>
  count > 0
    ? `Up to ${countOf(count, 'pass', 'passes')} could not be read, so some laps are missing. No lap is timed across the gap.`
    : null;

/** What to tell the user of a finished workout's detections. Null if they are all there. */
export const missingPassesNote = (
  {detectionCount}: Pick<Workout, 'detectionCount'>,
  detections: readonly Detection[],
): string | null => unreadPassesNote(detectionCount - detections.length);
