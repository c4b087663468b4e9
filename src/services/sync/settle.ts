import type {PushResult, ServerRecord} from '../../../domain/api';
import type {Conflict} from '../../../domain/model';
import {copyOf, isAthlete, newId} from '../../../domain/model';
import {batchChanges} from '../storage/batches';
import type {Commit, Ledger} from '../storage/Ledger';
import type {Entry} from '../storage/types';
import {adopt, restate} from './adopt';

export interface Answer {
  sent: Entry;
  result: PushResult;
  /** The sent workout's own, where its copy needs them. */
  batches?: string[];
}

/** What the server's answer means for this device. */
export function settle(
  ledger: Ledger,
  {sent, result, batches}: Answer,
): Commit[] {
  const {kind, record} = sent;
  const held = ledger.table.get(kind, record.id);
  if (held !== record) {
    // It was edited while its push was under way, so it stays pending.
    return held && result.outcome === 'accepted'
      ? [restate({kind, record: held}, {revision: result.revision})]
      : [];
  }
  switch (result.outcome) {
    case 'accepted': {
      const {revision, updatedAt, chipTaken, current} = result;
      const conflict: Conflict | undefined =
        chipTaken && isAthlete(record) && record.chipId
          ? {reason: 'chipTaken', chipId: record.chipId}
          : record.sync.conflict;
      const data = record.sync.deleted ? null : record;
      const stored = current ?? {
        kind,
        id: record.id,
        revision,
        updatedAt,
        data,
      };
      return [adopt(stored, record, conflict)];
    }
    case 'conflict':
      return record.sync.deleted
        ? [adopt(result.current, record, {reason: 'editedElsewhere'})]
        : keepBoth(ledger, sent, result.current, batches);
    case 'refused':
      return [
        restate(sent, {
          state: 'conflict',
          conflict: {reason: 'refused', message: result.reason},
          deleted: false,
        }),
      ];
    case 'incomplete':
      return [];
  }
}

function keepBoth(
  ledger: Ledger,
  {kind, record}: Entry,
  current: ServerRecord,
  batches: string[] = [],
): Commit[] {
  const copy = copyOf(record, newId());
  const sync = ledger.pending();
  if (!current.data) {
    // The original is gone, so it is the copy that tells why, once it has been pushed.
    sync.conflict = {reason: 'deletedElsewhere'};
  }
  return [
    adopt(current, record, {reason: 'bothChanged', copyId: copy.id}),
    {
      put: [{kind, record: {...copy, sync}}],
      also: batchChanges(copy.id, batches),
    },
  ];
}
