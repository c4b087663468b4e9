import {sql} from 'kysely';
import {API_LIMITS, ApiError} from '../../domain/api';
import type {Db} from '../db/database';
import {anyOf} from './records';

const BYTES_PER_GB = 1024 ** 3;

/** `octet_length` reads a value's header, so no batch is fetched. */
async function countStoredBytes(
  trx: Db,
  ownerId: string,
  recordIds: string[],
): Promise<number> {
  const {byteCount} = await trx
    .selectNoFrom(
      sql<number>`
        (select coalesce(sum(octet_length(data)), 0) from records
          where owner_id = ${ownerId} and id = ${anyOf(recordIds)})
        + (select coalesce(sum(octet_length(packed)), 0) from detection_batches
          where owner_id = ${ownerId} and workout_id = ${anyOf(recordIds)})
      `.as('byteCount'),
    )
    .executeTakeFirstOrThrow();
  return byteCount;
}

/**
 * Runs `write`, which may change only the records and batches of `recordIds`, and updates the
 * owner's `stored_bytes`. Throws if that grows past the limit, so a deletion always succeeds.
 * The caller must hold the lock from `lockRevision`.
 */
export async function writeWithinStorageLimit(
  trx: Db,
  ownerId: string,
  recordIds: string[],
  write: () => Promise<void>,
): Promise<void> {
  const bytesBefore = await countStoredBytes(trx, ownerId, recordIds);
  await write();
  const bytesAfter = await countStoredBytes(trx, ownerId, recordIds);
  const {stored_bytes} = await trx
    .updateTable('sync_counters')
    .set({stored_bytes: sql`stored_bytes + ${bytesAfter - bytesBefore}`})
    .where('owner_id', '=', ownerId)
    .returning('stored_bytes')
    .executeTakeFirstOrThrow();
  if (bytesAfter > bytesBefore && stored_bytes > API_LIMITS.accountBytes) {
    throw new ApiError(
      'tooLarge',
      `Your account is full: the limit is ${API_LIMITS.accountBytes / BYTES_PER_GB} GB. Delete old workouts to make room.`,
    );
  }
}
