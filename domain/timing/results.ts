import type {Correction, PassRef, RosterEntry} from '../model';

export type LapCorrection = Extract<
  Correction,
  {kind: 'excludeLap' | 'excludeRun' | 'giveRun'}
>;

/** One trip along the course. Times are raw milliseconds, and a missing figure is null. */
export interface Lap {
  /** From 1 for each athlete, across runs. */
  number: number;
  /** From 1 for each athlete. */
  run: number;
  numberInRun: number;
  /** Its latest pass, by which a correction names it. */
  pass: PassRef;
  lapMs: number | null;
  splitMs: number | null;
  /** On the first lap of a run. */
  restMs: number | null;
  distanceM: number | null;
  speedMps: number | null;
  hr: number | null;
  /** One entry a segment: its intermediate, and the split at its end. */
  segmentsMs: (number | null)[];
  segmentSplitsMs: (number | null)[];
  /** Whether the user left out this lap alone, or its whole run. */
  excluded: 'lap' | 'run' | null;
  /** The workout's corrections that bear on this lap or its run. */
  corrections: readonly LapCorrection[];
}

/** A lap with a time that is not excluded: the only kind that enters a figure or an export. */
export type CountedLap = Lap & {lapMs: number; excluded: null};

export const counts = (lap: Lap): lap is CountedLap =>
  lap.lapMs !== null && lap.excluded === null;

/** An athlete's place on the receiver's clock, from which Live counts running time or rest. */
export interface Activity {
  epoch: number;
  /** Null between runs. */
  underWay: {
    runStartMs: number;
    /** Null after a missed lap line. */
    lapStartMs: number | null;
    /** When the run ends by itself, where the exercise sets `restAfterS`. */
    expiresMs: number | null;
  } | null;
  /** The last pass of the latest lap, from which rest counts. */
  restingSinceMs: number | null;
}

/** An athlete's figures. The object is replaced when, and only when, one of them may have changed. */
export interface AthleteFigures {
  athlete: RosterEntry;
  /** The chips that the athlete holds now. */
  chipIds: string[];
  /** The last row of their table, with or without a time. */
  latestLap: Lap | null;
  latestCountedLap: CountedLap | null;
  bestLap: CountedLap | null;
  slowestMs: number | null;
  averageMs: number | null;
  /** Null until three laps count. */
  medianMs: number | null;
  /** Of the laps that count, like `distanceM`. */
  lapCount: number;
  distanceM: number | null;
  /** The furthest point of any run, in segments from its start, and the lowest split there. */
  furthest: {segments: number; splitMs: number} | null;
  activity: Activity | null;
}

export interface Standing extends AthleteFigures {
  rank: number | null;
  /** What the rank goes by, raw: the best lap, or in a race the split. */
  rankedMs: number | null;
  /** From rounded times. Null in a race for one who has not come as far as the leader. */
  gapMs: number | null;
}

export interface UnknownChip {
  chipId: string;
  passCount: number;
  hidden: boolean;
}

export type IgnoredReason =
  | 'repeat'
  | 'unknownChip'
  | 'bounce'
  | 'offCourse'
  | 'noStart'
  | 'startExpired'
  | 'outOfOrder';

/** What one detection came to. A `finish` has no time where the lap's start was missed. */
export type PassOutcome =
  | {kind: 'start'; athleteId: string}
  | {kind: 'intermediate' | 'finish'; athleteId: string; lap: Lap}
  | {kind: 'ignored'; athleteId: string | null; reason: IgnoredReason};
