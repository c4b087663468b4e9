import type {PassRef} from './detection';
import type {ExercisePlan} from './exercise';

export const RECEIVER_RESOLUTION_MS = 20;

/** An athlete as they were at Start. */
export interface RosterEntry {
  athleteId: string;
  name: string;
  chipId: string | null;
  maxHr: number | null;
  /** They joined because a correction names them, and leave when the last such is undone. */
  viaCorrection?: boolean;
}

/**
 * What the user said about a workout's passes. `pass` is a lap's `pass`; for a run, that of any
 * of its laps. Removing a correction undoes it.
 */
export type Correction =
  | {kind: 'excludeLap'; pass: PassRef}
  | {kind: 'excludeRun'; pass: PassRef}
  | {kind: 'giveRun'; pass: PassRef; athleteId: string}
  /** The chip is this athlete's from the start of the workout, and with `isKept` in the library too. */
  | {kind: 'assignChip'; chipId: string; athleteId: string; isKept?: boolean}
  /** The chip of `pass` is this athlete's from its next pass on. */
  | {kind: 'handOver'; pass: PassRef; athleteId: string}
  | {kind: 'hideChip'; chipId: string};

/** In raw milliseconds, over the laps that count. */
export interface AthleteSummary {
  athleteId: string;
  lapCount: number;
  bestMs: number;
  slowestMs: number;
  averageMs: number;
}

export interface Workout {
  id: string;
  title: string;
  note: string;
  /** Null where the workout came without a library exercise, as a share does. */
  exerciseId: string | null;
  /** A copy, like `teamName` and `roster`, so that editing the library changes no history. */
  exercise: ExercisePlan;
  teamId: string | null;
  teamName: string | null;
  roster: RosterEntry[];
  /** Unix milliseconds. */
  startedAt: number;
  /** Null while the session runs. */
  endedAt: number | null;
  /** The wall clock where it was recorded, as `YYYY-MM-DD` and `HH:mm`. */
  localDate: string;
  localTime: string;
  resolutionMs: number;
  corrections: Correction[];
  /** Final once the workout has ended, like `summary`. */
  detectionCount: number;
  /** Cached from the detections: the athletes with a lap that counts, lowest best time first. */
  summary: AthleteSummary[];
}
