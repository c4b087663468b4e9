import type {LostRevisions, ServerRecord} from '../../../domain/api';
import {restate} from '../storage/copies';
import type {Commit, Ledger} from '../storage/Ledger';
import {adopt} from './adopt';
import type {SyncRun} from './SyncRun';
import {withDetections} from './transfer';

function take(ledger: Ledger, record: ServerRecord): Commit[] {
  const held = ledger.table.get(record.kind, record.id);
  if (held?.sync.draft) {
    // Its own push will meet this change, so from now on even its deletion has to be pushed.
    ledger.closeDraft();
    return [];
  }
  return held?.sync.revision === record.revision
    ? []
    : [adopt(record, held, held?.sync.conflict)];
}

function makePending(ledger: Ledger, {after, upTo}: LostRevisions): Commit[] {
  return ledger.table
    .where(
      ({sync}) => !sync.draft && sync.revision > after && sync.revision <= upTo,
    )
    .map(entry => {
      const {state, draft} = ledger.pending();
      return restate(entry, {state, draft});
    });
}

/** `serverLostData` tells of a restore from backup. What this device has of it is now pending. */
export async function pull(run: SyncRun): Promise<{serverLostData: boolean}> {
  let page = await run.api.pull(run.since);
  const {lost} = page;
  if (lost) {
    await run.commit(makePending(run.ledger, lost));
  }
  let done = 0;
  while (true) {
    const {records, cursor, remaining} = page;
    if (records.length > 0) {
      run.report({
        phase: 'pull',
        done,
        total: done + records.length + remaining,
      });
    }
    const whole: ServerRecord[] = [];
    for (const record of records) {
      // One without detections was deleted meanwhile, and its tombstone follows.
      const complete = await withDetections(run, record);
      whole.push(...(complete ? [complete] : []));
    }
    // The next page travels while this one is written.
    const [next] = await Promise.all([
      remaining > 0 && run.api.pull(cursor),
      run.commit(
        whole.flatMap(record => take(run.ledger, record)),
        cursor,
      ),
    ]);
    // A restore between two pages is left for the next sync, which starts at this cursor.
    if (!next || next.lost) {
      return {serverLostData: lost !== undefined};
    }
    done += records.length;
    page = next;
  }
}
