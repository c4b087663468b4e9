import type {Formatter} from '../../../domain/format';
import type {CorrectionInWords} from '../../../domain/history';
import type {
  Athlete,
  Detection,
  Exercise,
  PassRef,
  RosterEntry,
  Team,
  Workout,
} from '../../../domain/model';
import type {
  IgnoredReason,
  Lap,
  Standing,
  UnknownChip,
} from '../../../domain/timing';
import type {Disk} from '../disk';
import type {Listener, Observable, Unsubscribe} from '../observable';
import type {Platform} from '../ports';
import type {LocalStore} from '../storage';

export interface RecorderParts extends Pick<Platform, 'clock' | 'receiver'> {
  disk: Disk;
  store: LocalStore;
}

export interface SessionPlan {
  exercise: Exercise;
  team: Pick<Team, 'id' | 'name'> | null;
  /** Those who have turned up. */
  athletes: readonly Athlete[];
}

export interface IgnoredPass {
  detection: Detection;
  athlete: RosterEntry | null;
  reason: IgnoredReason;
}

/** The running session. Each part, and each athlete's standing, is replaced only when it changes. */
export interface LiveSession {
  workout: Workout;
  standings: readonly Standing[];
  unknownChips: readonly UnknownChip[];
  /** Each athlete who has finished a lap, the latest first. */
  latestFinisherIds: readonly string[];
  /** Set while the latest pass is one that gave no time. */
  ignoredPass: IgnoredPass | null;
  lostPasses: number;
  /** Stored before this launch, and damaged since. */
  unreadPasses: number;
  /** Only an `activity` of this epoch can be held against the receiver's clock. */
  epoch: number;
  detectionCount: number;
  /** The workout has all the detections that one can hold, and takes no more. */
  isFull: boolean;
}

export interface Finish {
  athlete: RosterEntry;
  /** It has no time if its start was missed. */
  lap: Lap;
  /** False for one that was run a while ago, and has only now been caught up with. */
  fresh: boolean;
}

export type Amended = Partial<
  Pick<Workout, 'title' | 'note' | 'roster' | 'corrections'>
>;

export type Amendment = (workout: Workout) => Amended;

export interface Recorder {
  /** Null while no session runs, and while one is being read back after a launch. */
  live: Observable<LiveSession | null>;
  /** `live` already shows a finish when it is heard here. */
  onFinish(listener: Listener<Finish>): Unsubscribe;
  /** Throws, in words for the user, if a session cannot start now. */
  start(plan: SessionPlan): Workout;
  /** Saves the workout as ended. Null if none was running. */
  stop(): Workout | null;
  /**
   * Changes a workout, running or finished, and all that is derived from it. Resolves once the
   * change is written or, for a running workout, published. Rejects, in words for the user, if it
   * cannot be made. A form passes its initial values as `seen`: if a sync has changed those since,
   * the change goes to a copy.
   */
  amend(workoutId: string, amendment: Amendment, seen?: Amended): Promise<void>;
  /** Of the running session. The list is replaced when, and only when, the athlete's figures are. */
  lapsOf(athleteId: string): readonly Lap[];
  lapGapMs(lap: Lap): number | null;
  describeCorrections(format: Formatter): CorrectionInWords[];
  /** The pass that a hand-over of this chip names. Null if the session has not heard the chip. */
  lastPassOf(chipId: string): PassRef | null;
}
