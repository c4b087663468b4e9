import type {PushResult} from '../../domain/api';
import {isAthlete, isWorkout} from '../../domain/model';
import {batchCountOf, batchSizeAt} from '../../domain/packing';
import type {Db} from '../db/database';
import {deleteBatches, firstMissingBatch, saveBatches} from './batches';
import {athletesDeniedTheirChip} from './chips';
import {lockRevision, saveRevisions} from './counter';
import {acceptance, changedRow, judge, withReceipt} from './judge';
import type {Change} from './readChanges';
import {findRows, saveRows} from './records';
import {writeWithinStorageLimit} from './storageLimit';
import type {BatchRow, RecordRow} from './tables';

interface Applied {
  results: Map<Change, PushResult>;
  revisionBefore: number;
  revision: number;
}

/** Judges and stores one owner's changes, in a few statements however many they are. */
export async function applyChanges(
  trx: Db,
  ownerId: string,
  changes: Change[],
): Promise<Applied> {
  const {last: revisionBefore, next: first} = await lockRevision(trx, ownerId);
  const stored = await findRows(
    trx,
    ownerId,
    changes.map(({id}) => id),
  );
  const isNew = ({id}: Change): boolean => !stored.get(id)?.data;

  const results = new Map<Change, PushResult>();
  const rows: RecordRow[] = [];
  const accept = (change: Change, row: RecordRow, chipTaken?: true): void => {
    const receipt = {...change.draft, revision: row.revision, chipTaken};
    rows.push(withReceipt(row, receipt));
    results.set(change, acceptance(change, receipt, row));
  };

  const applying: Change[] = [];
  for (const change of changes) {
    const row = stored.get(change.id);
    let verdict = judge(change, row);
    if (verdict === 'apply' && isNew(change)) {
      verdict = (await lackOfBatches(trx, ownerId, change)) ?? verdict;
    }
    if (verdict === 'apply') {
      applying.push(change);
    } else if (verdict !== 'agree') {
      results.set(change, verdict);
    } else if (row) {
      accept(change, row);
    }
  }

  let next = first;
  const nextRow = (change: Change): RecordRow =>
    changedRow(ownerId, change, stored.get(change.id), next++);
  const denied = await athletesDeniedTheirChip(trx, ownerId, applying);
  for (const change of applying) {
    const {id, data} = change;
    if (data && isAthlete(data) && denied.has(id)) {
      accept(change, nextRow({...change, data: {...data, chipId: null}}), true);
    } else {
      accept(change, nextRow(change));
    }
  }

  // A workout that is deleted, or arrives whole, drops whatever batches were held for it.
  const replacing = applying.filter(
    change =>
      change.kind === 'workout' &&
      (!change.data || (change.batches && isNew(change))),
  );
  const changedIds = applying.map(({id}) => id);
  await writeWithinStorageLimit(trx, ownerId, changedIds, async () => {
    await deleteBatches(
      trx,
      ownerId,
      replacing.map(({id}) => id),
    );
    await saveBatches(
      trx,
      replacing.flatMap(change => batchRows(ownerId, change)),
    );
    await saveRows(trx, rows);
  });
  const revision = next > first ? next - 1 : revisionBefore;
  if (revision > revisionBefore) {
    await saveRevisions(trx, ownerId, {first, last: revision});
  }
  return {results, revisionBefore, revision};
}

async function lackOfBatches(
  trx: Db,
  ownerId: string,
  {data, batches}: Change,
): Promise<PushResult | null> {
  if (batches || !data || !isWorkout(data)) {
    return null;
  }
  const nextBatch = await firstMissingBatch(trx, ownerId, data);
  return nextBatch < batchCountOf(data.detectionCount)
    ? {outcome: 'incomplete', nextBatch}
    : null;
}

const batchRows = (
  ownerId: string,
  {data, batches = []}: Change,
): BatchRow[] =>
  data && isWorkout(data)
    ? batches.map((packed, index) => ({
        owner_id: ownerId,
        workout_id: data.id,
        index,
        detection_count: batchSizeAt(index, data.detectionCount),
        packed,
      }))
    : [];
