import type {
  AnyRecord,
  Conflict,
  RecordKind,
  SyncInfo,
} from '../../../domain/model';
import {copyOf, newId} from '../../../domain/model';
import {batchChanges} from './batches';
import type {Commit} from './Ledger';
import type {Entry} from './types';

export interface Edit {
  kind: RecordKind;
  record: AnyRecord;
}

/** Changes a record's sync info only. */
export const restate = (
  {kind, record}: Entry,
  changes: Partial<SyncInfo>,
): Commit => ({
  put: [{kind, record: {...record, sync: {...record.sync, ...changes}}}],
});

/** Keeps the losing side of a conflict. `conflict` is the mark for the original. */
export function keepAsCopy(
  {kind, record}: Edit,
  sync: SyncInfo,
  {
    batches = [],
    originalIsGone,
  }: {batches?: string[]; originalIsGone?: boolean},
): {commit: Commit; conflict: Conflict} {
  const copy = {...copyOf(record, newId()), sync};
  if (originalIsGone) {
    // So it is the copy that tells why, once it has been pushed.
    copy.sync = {...sync, conflict: {reason: 'deletedElsewhere'}};
  }
  return {
    commit: {put: [{kind, record: copy}], also: batchChanges(copy.id, batches)},
    conflict: {reason: 'bothChanged', copyId: copy.id},
  };
}
