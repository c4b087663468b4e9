import {sql} from 'kysely';
import type {Db} from '../db/database';

const MICROSECONDS_NOW = sql<number>`(extract(epoch from clock_timestamp()) * 1e6)::bigint`;

/**
 * Locks the owner's counter until the transaction ends. So an owner's revisions commit in their
 * order, and a pull that has seen one has seen all before it. `next` keeps up with the database's
 * clock, so that one restored from a backup gives out no revision a second time.
 */
export async function lockRevision(
  trx: Db,
  ownerId: string,
): Promise<{last: number; next: number}> {
  const {revision, now} = await trx
    .insertInto('sync_counters')
    .values({owner_id: ownerId, revision: 0})
    .onConflict(conflict =>
      conflict
        .column('owner_id')
        .doUpdateSet(({ref}) => ({revision: ref('sync_counters.revision')})),
    )
    .returning(['revision', MICROSECONDS_NOW.as('now')])
    .executeTakeFirstOrThrow();
  return {last: revision, next: Math.max(revision + 1, now)};
}

export async function lastRevision(db: Db, ownerId: string): Promise<number> {
  const counter = await db
    .selectFrom('sync_counters')
    .select('revision')
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  return counter?.revision ?? 0;
}

export async function saveRevisions(
  trx: Db,
  ownerId: string,
  {first, last}: {first: number; last: number},
): Promise<void> {
  await trx
    .with('span', query =>
      query
        .insertInto('revision_spans')
        .values({owner_id: ownerId, first, last}),
    )
    .updateTable('sync_counters')
    .set({revision: last})
    .where('owner_id', '=', ownerId)
    .execute();
}

/** The revision itself, unless a restore has lost it: then the last before it that was kept. */
export async function lastKeptUpTo(
  db: Db,
  ownerId: string,
  revision: number,
): Promise<number> {
  const span = await db
    .selectFrom('revision_spans')
    .select('last')
    .where('owner_id', '=', ownerId)
    .where('first', '<=', revision)
    .orderBy('first', 'desc')
    .limit(1)
    .executeTakeFirst();
  return Math.min(span?.last ?? 0, revision);
}
