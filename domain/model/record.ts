import type {Athlete, Team} from './athlete';
import type {Exercise} from './exercise';
import type {Workout} from './workout';

export interface RecordTypes {
  athlete: Athlete;
  team: Team;
  exercise: Exercise;
  workout: Workout;
}

export const RECORD_KINDS = ['athlete', 'team', 'exercise', 'workout'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** `local` is a record with nowhere to go: there is no account, or its session still runs. */
export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

export interface SyncInfo {
  state: SyncState;
  /** The server revision that this copy is based on; 0 before the first push. */
  revision: number;
  /** Unix milliseconds. */
  updatedAt: number;
  deleted: boolean;
}

/** A record as a device keeps it. Its owner is the account whose store it is in. */
export type Stored<T> = T & {sync: SyncInfo};
