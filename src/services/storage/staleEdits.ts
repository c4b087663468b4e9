import type {AnyRecord, RecordKind} from '../../../domain/model';
import {contentOf, sameContent} from '../../../domain/model';
import type {Edit} from './copies';
import {keepAsCopy, restate} from './copies';
import type {Commit, Ledger} from './Ledger';
import type {RecordTable} from './RecordTable';
import type {Edits} from './types';

/**
 * Takes out the edits whose record has changed or gone since the user saw it. It goes by content,
 * since a record also gets a new revision when its own push is confirmed.
 */
export function setStaleApart(
  table: RecordTable,
  {basedOn = [], ...edits}: Edits,
): {edits: Edits; stale: Edit[]} {
  const stale: Edit[] = [];
  const same = (a: AnyRecord, b?: AnyRecord): boolean =>
    !!b &&
    sameContent(contentOf(table.asShown(a)), contentOf(table.asShown(b)));

  const upToDate = <T extends AnyRecord>(kind: RecordKind, records?: T[]) =>
    records?.filter(record => {
      const seen = basedOn.find(({id}) => id === record.id);
      const held = table.get(kind, record.id);
      const shown = held?.sync.deleted ? undefined : held;
      if (!seen || same(seen, shown)) {
        return true;
      }
      if (!same(record, seen) && !same(record, shown)) {
        stale.push({kind, record});
      }
      return false;
    });

  return {
    edits: {
      ...edits,
      athlete: upToDate('athlete', edits.athlete),
      team: upToDate('team', edits.team),
      exercise: upToDate('exercise', edits.exercise),
      workout: upToDate('workout', edits.workout),
    },
    stale,
  };
}

/** Ends as the server would have decided: the newer version stays, and the edit becomes a copy. */
export function keepBesideNewer(
  ledger: Ledger,
  edit: Edit,
  batches?: string[],
): Commit[] {
  const {kind, record} = edit;
  const held = ledger.table.get(kind, record.id);
  const originalIsGone = !held || held.sync.deleted;
  const {commit, conflict} = keepAsCopy(edit, ledger.pending(), {
    batches,
    originalIsGone,
  });
  if (originalIsGone) {
    return [commit];
  }
  const state = held.sync.draft ? 'pending' : 'conflict';
  return [commit, restate({kind, record: held}, {state, conflict})];
}
