import {sql} from 'kysely';
import type {BatchRun} from '../../domain/api';
import {SYNC_LIMITS} from '../../domain/api';
import {
  batchCountOf,
  batchSizeAt,
  countInBatch,
  LOST_BATCH,
} from '../../domain/packing';
import type {Db} from '../db/database';
import {minutesFromNow} from '../db/database';
import {lockRevision} from './counter';
import {anyOf, findRows} from './records';
import {writeWithinStorageLimit} from './storageLimit';
import type {BatchRow} from './tables';

const UPLOAD_LIFETIME_MINUTES = 7 * 24 * 60;

export async function saveBatches(trx: Db, rows: BatchRow[]): Promise<void> {
  if (rows.length > 0) {
    await sql`
      insert into detection_batches
      select * from json_populate_recordset(null::detection_batches, ${JSON.stringify(rows)})
      on conflict (owner_id, workout_id, index) do update set
        detection_count = excluded.detection_count,
        packed = excluded.packed
    `.execute(trx);
  }
}

export async function deleteBatches(
  trx: Db,
  ownerId: string,
  workoutIds: string[],
): Promise<void> {
  if (workoutIds.length > 0) {
    await trx
      .deleteFrom('detection_batches')
      .where('owner_id', '=', ownerId)
      .where('workout_id', '=', anyOf(workoutIds))
      .execute();
  }
}

/** By workout id, in their order. */
export async function readBatches(
  db: Db,
  ownerId: string,
  workoutIds: string[],
  from?: number,
): Promise<Map<string, string[]>> {
  let query = db
    .selectFrom('detection_batches')
    .select(['workout_id', 'packed'])
    .where('owner_id', '=', ownerId)
    .where('workout_id', '=', anyOf(workoutIds))
    .orderBy('index');
  if (from !== undefined) {
    query = query
      .where('index', '>=', from)
      .limit(SYNC_LIMITS.batchesPerRequest);
  }
  const batches = new Map(workoutIds.map(id => [id, Array.of<string>()]));
  for (const row of await query.execute()) {
    batches.get(row.workout_id)?.push(row.packed);
  }
  return batches;
}

/** The first batch that a workout still lacks. Any that were sent ahead and do not fit are dropped. */
export async function firstMissingBatch(
  trx: Db,
  ownerId: string,
  {id, detectionCount}: {id: string; detectionCount: number},
): Promise<number> {
  const ofWorkout = {owner_id: ownerId, workout_id: id};
  const held = await trx
    .selectFrom('detection_batches')
    .select(['index', 'detection_count'])
    .where(({and}) => and(ofWorkout))
    .orderBy('index')
    .execute();
  const misfit = held.findIndex(
    (row, index) =>
      row.index !== index ||
      index >= batchCountOf(detectionCount) ||
      ![0, batchSizeAt(index, detectionCount)].includes(row.detection_count),
  );
  if (misfit < 0) {
    return held.length;
  }
  await writeWithinStorageLimit(trx, ownerId, [id], async () => {
    await trx
      .deleteFrom('detection_batches')
      .where(({and}) => and(ofWorkout))
      .where('index', '>=', misfit)
      .execute();
  });
  return misfit;
}

async function extendUploadExpiry(
  trx: Db,
  ownerId: string,
  workoutId: string,
): Promise<void> {
  const expires_at = minutesFromNow(UPLOAD_LIFETIME_MINUTES);
  await trx
    .insertInto('uploads')
    .values({owner_id: ownerId, workout_id: workoutId, expires_at})
    .onConflict(conflict =>
      conflict.columns(['owner_id', 'workout_id']).doUpdateSet({expires_at}),
    )
    .execute();
}

/** Keeps batches for a workout that is yet to be pushed. One that is here already never changes. */
export async function receiveAhead(
  db: Db,
  ownerId: string,
  workoutId: string,
  {from, batches}: BatchRun,
): Promise<void> {
  const rows = batches.map((packed, offset) => ({
    owner_id: ownerId,
    workout_id: workoutId,
    index: from + offset,
    detection_count: packed === LOST_BATCH ? 0 : countInBatch(packed),
    packed,
  }));
  await db.transaction().execute(async trx => {
    await lockRevision(trx, ownerId);
    const stored = await findRows(trx, ownerId, [workoutId]);
    if (!stored.get(workoutId)?.data) {
      await writeWithinStorageLimit(trx, ownerId, [workoutId], () =>
        saveBatches(trx, rows),
      );
      await extendUploadExpiry(trx, ownerId, workoutId);
    }
  });
}
