import type {Detection, RecordKind, RecordTypes} from '../../domain/model';
import {isWorkout, newId} from '../../domain/model';
import {checkBatches, unpackBatches} from '../../domain/packing';
import type {Db} from '../db/database';
import {applyChanges} from './applyChanges';
import {readBatches} from './batches';

const ROWS_PER_READ = 100;

interface NewRecord<Kind extends RecordKind> {
  kind: Kind;
  /** Already validated, and with a new id. */
  data: RecordTypes[Kind];
  batches?: string[];
}

/** Adds a record inside the caller's transaction. The owner's devices get it with their next pull. */
export async function addRecord<Kind extends RecordKind>(
  trx: Db,
  ownerId: string,
  {kind, data, batches = []}: NewRecord<Kind>,
): Promise<void> {
  checkBatches(batches, isWorkout(data) ? data.detectionCount : 0);
  await applyChanges(trx, ownerId, [
    {
      kind,
      id: data.id,
      baseRevision: 0,
      draft: {id: newId(), edits: 1},
      updatedAt: Date.now(),
      data,
      batches,
    },
  ]);
}

/** An owner's records of one kind, without the deleted ones, read a few at a time. */
export async function* recordsOf<Kind extends RecordKind>(
  db: Db,
  ownerId: string,
  kind: Kind,
): AsyncGenerator<RecordTypes[Kind] & {updatedAt: number}> {
  const query = db
    .selectFrom('records')
    .select(['id', 'data', 'updated_at'])
    .where('owner_id', '=', ownerId)
    .where('kind', '=', kind)
    .where('data', 'is not', null)
    .$narrowType<{data: string}>()
    .orderBy('id')
    .limit(ROWS_PER_READ);
  let rows = await query.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    for (const row of rows) {
      yield {...JSON.parse(row.data), updatedAt: row.updated_at.getTime()};
    }
    rows = await query.where('id', '>', last.id).execute();
  }
}

export async function detectionsOf(
  db: Db,
  ownerId: string,
  workoutId: string,
): Promise<Detection[]> {
  const batches = await readBatches(db, ownerId, [workoutId]);
  return unpackBatches(batches.get(workoutId) ?? []);
}
