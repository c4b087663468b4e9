import type {AnyRecord, Draft, RecordKind} from '../model';
import {API_LIMITS} from './limits';

export const SYNC_LIMITS = {
  /** Enough for every athlete in one push, so that chips can change hands among them. */
  changesPerPush: API_LIMITS.listItems,
  /** What both sides aim at, so that a request is quick on a poor connection. */
  pageBytes: 512 * 1024,
  recordsPerPull: 200,
  /** A workout with more detections sends them ahead of its record. */
  inlineDetections: 10_000,
  batchesPerRequest: 100,
} as const;

/** A generous guess, by which pages are cut before any batch is read. */
export const BYTES_PER_DETECTION = 8;

export interface PushedChange {
  kind: RecordKind;
  id: string;
  /** The revision that the edit was made on; 0 for a new record. */
  baseRevision: number;
  draft: Draft;
  updatedAt: number;
  deleted: boolean;
  /** Absent for a deletion. */
  data?: AnyRecord;
  /** All the detections of a new workout, unless they are sent ahead. */
  batches?: string[];
}

export interface ServerRecord {
  kind: RecordKind;
  id: string;
  revision: number;
  updatedAt: number;
  /** Null once the record is deleted. */
  data: AnyRecord | null;
  /** In a pull: the detections of a small workout that is new to the device. */
  batches?: string[];
}

export type PushResult =
  | {
      outcome: 'accepted';
      revision: number;
      updatedAt: number;
      /** The athlete was saved without the chip, which another has. */
      chipTaken?: boolean;
      /** Present if the server now holds something other than what was pushed. */
      current?: ServerRecord;
    }
  | {outcome: 'conflict'; current: ServerRecord}
  | {outcome: 'refused'; reason: string}
  /** Send the workout's batches from this index on, then push it again. */
  | {outcome: 'incomplete'; nextBatch: number};

/** POST /sync/push, as it is or in the form of `compactPush`. */
export interface PushBody {
  since: string | null;
  changes: PushedChange[];
}

export interface PushReply {
  /** One for each change, in their order. */
  results: PushResult[];
  /** `since`, moved past these changes if nothing else lay in between. */
  cursor: string | null;
}

export interface LostRevisions {
  after: number;
  upTo: number;
}

/** GET /sync/pull?since= */
export interface PullReply {
  records: ServerRecord[];
  cursor: string;
  remaining: number;
  /** After a restore from backup: revisions that this device was given, and the server has lost. */
  lost?: LostRevisions;
}

/** The body of PUT /sync/batches/:workoutId, and the reply to GET with `?from=`. */
export interface BatchRun {
  from: number;
  batches: string[];
}
