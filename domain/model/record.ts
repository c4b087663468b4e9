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

/** Why a record is marked `conflict`. */
export type Conflict =
  /** This is the other device's version; this device's is the record `copyId`. */
  | {reason: 'bothChanged'; copyId: string}
  /** This is the copy that keeps an edit to a record which another device deleted. */
  | {reason: 'deletedElsewhere'}
  /** It was deleted here, and is back because another device had edited it. */
  | {reason: 'editedElsewhere'}
  /** Another device had given this chip to another athlete. */
  | {reason: 'chipTaken'; chipId: string}
  /** The server would not take it, so this version is on this device only. */
  | {reason: 'refused'; message: string};

/** Names a record's unconfirmed edits, so that the server knows a push it has had before. */
export interface Draft {
  id: string;
  edits: number;
}

export interface SyncInfo {
  state: SyncState;
  /** The server revision that this copy is based on; 0 before the first push. */
  revision: number;
  /** Unix milliseconds. */
  updatedAt: number;
  deleted: boolean;
  draft?: Draft;
  conflict?: Conflict;
}

/** A record as a device keeps it. Its owner is the account whose store it is in. */
export type Stored<T> = T & {sync: SyncInfo};

export type AnyRecord = RecordTypes[RecordKind];

export const isWorkout = (record: AnyRecord): record is Workout =>
  'detectionCount' in record;

export const isRunning = (record: AnyRecord): boolean =>
  isWorkout(record) && record.endedAt === null;

export const isAthlete = (record: AnyRecord): record is Athlete =>
  'chipId' in record;

export const nameOf = (record: AnyRecord): string =>
  isWorkout(record) ? record.title : record.name;

export function contentOf<T extends AnyRecord>(record: T): T {
  const content: T & {sync?: SyncInfo} = {...record};
  delete content.sync;
  return content;
}

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** Compares as JSON does, but in any order of keys. */
export function sameContent(a: unknown, b: unknown): boolean {
  return (
    a === b ||
    (isContainer(a) &&
      isContainer(b) &&
      Object.keys({...a, ...b}).every(key => sameContent(a[key], b[key])))
  );
}
