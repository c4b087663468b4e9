import type {RecordKind} from '../../../domain/model';
import {RECORD_KINDS} from '../../../domain/model';

export const FORMAT_KEY = 'format';
/** The keys of the records that the first screen needs. */
export const FIRST_KEYS_KEY = 'first';
export const PULL_CURSOR_KEY = 'pullCursor';
export const LAST_SYNC_KEY = 'lastSync';
/** In the guest's store: the account into which its data is on the way. */
export const MOVING_TO_KEY = 'movingTo';

export const storageNameOf = (accountId: string | null): string =>
  accountId === null ? 'guest' : `account-${accountId}`;

export const recordKey = (kind: RecordKind, id: string): string =>
  `${kind}/${id}`;

/** Undefined for a key that is no record's. */
export const kindOfKey = (key: string): RecordKind | undefined =>
  RECORD_KINDS.find(kind => key.startsWith(kind));

export const receiverCursorKey = (workoutId: string): string =>
  `receiverCursor/${workoutId}`;

export const batchKey = (workoutId: string, index: number): string =>
  `batch/${workoutId}/${index}`;

export const batchKeys = (workoutId: string, count: number): string[] =>
  Array.from({length: count}, (_, index) => batchKey(workoutId, index));

/** Undefined for a key that is no batch's. */
export const workoutIdOfBatchKey = (key: string): string | undefined =>
  /^batch\/(.+)\/\d+$/.exec(key)?.[1];
