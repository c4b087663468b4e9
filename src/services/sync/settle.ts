import type {PushResult, ServerRecord} from '../../../domain/api';
import type {Conflict} from '../../../domain/model';
import {isAthlete} from '../../../domain/model';
import {keepAsCopy, restate} from '../storage/copies';
import type {Commit, Ledger} from '../storage/Ledger';
import type {Entry} from '../storage/types';
import {adopt} from './adopt';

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
  sent: Entry,
  current: ServerRecord,
  batches?: string[],
): Commit[] {
  const {commit, conflict} = keepAsCopy(sent, ledger.pending(), {
    batches,
    originalIsGone: !current.data,
  });
  return [adopt(current, sent.record, conflict), commit];
}
