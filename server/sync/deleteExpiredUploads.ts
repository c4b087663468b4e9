import type {Db} from '../db/database';
import {NOW} from '../db/database';
import {deleteBatches} from './batches';
import {lockRevision} from './counter';
import {findRows} from './records';
import {writeWithinStorageLimit} from './storageLimit';

async function deleteExpiredUpload(
  trx: Db,
  ownerId: string,
  workoutId: string,
): Promise<void> {
  await lockRevision(trx, ownerId);
  // The expiry is checked again under the lock, because the upload may have resumed.
  const {numDeletedRows} = await trx
    .deleteFrom('uploads')
    .where(({and}) => and({owner_id: ownerId, workout_id: workoutId}))
    .where('expires_at', '<', NOW)
    .executeTakeFirst();
  const stored = await findRows(trx, ownerId, [workoutId]);
  if (numDeletedRows > 0 && !stored.get(workoutId)?.data) {
    await writeWithinStorageLimit(trx, ownerId, [workoutId], () =>
      deleteBatches(trx, ownerId, [workoutId]),
    );
  }
}

/** Deletes batches whose workout was never pushed. A later push restarts the upload at batch 0. */
export async function deleteExpiredUploads(db: Db): Promise<void> {
  const uploads = await db
    .selectFrom('uploads')
    .select(['owner_id', 'workout_id'])
    .where('expires_at', '<', NOW)
    .execute();
  for (const {owner_id, workout_id} of uploads) {
    await db
      .transaction()
      .execute(trx => deleteExpiredUpload(trx, owner_id, workout_id));
  }
}
