import type {ServerRecord} from '../../../domain/api';
import type {Conflict, SyncInfo} from '../../../domain/model';
import {batchChanges} from '../storage/batches';
import type {Commit} from '../storage/Ledger';
import type {Entry} from '../storage/types';

/** Puts the server's version of a record in place of this device's. */
export function adopt(
  {kind, id, revision, updatedAt, data, batches}: ServerRecord,
  held: Entry['record'] | undefined,
  conflict?: Conflict,
): Commit {
  const state = conflict ? 'conflict' : 'synced';
  const sync: SyncInfo = {state, revision, updatedAt, deleted: false, conflict};
  return {
    purge: held && (!data || batches) ? [{kind, record: held}] : [],
    put: data ? [{kind, record: {...data, sync}}] : [],
    also: batchChanges(id, batches ?? []),
  };
}
