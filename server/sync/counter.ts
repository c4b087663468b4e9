import type {Db} from '../db/database';

/**
 * Gives the owner's last revision, and locks it until the transaction ends. So an owner's
 * revisions commit in their order, and a pull that has seen one has seen all before it.
 */
export async function lockRevision(trx: Db, ownerId: string): Promise<number> {
  const {revision} = await trx
    .insertInto('sync_counters')
    .values({owner_id: ownerId, revision: 0})
    .onConflict(conflict =>
      conflict
        .column('owner_id')
        .doUpdateSet(({ref}) => ({revision: ref('sync_counters.revision')})),
    )
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

export async function lastRevision(db: Db, ownerId: string): Promise<number> {
  const counter = await db
    .selectFrom('sync_counters')
    .select('revision')
    .where('owner_id', '=', ownerId)
    .executeTakeFirst();
  return counter?.revision ?? 0;
}

export async function saveRevision(
  trx: Db,
  ownerId: string,
  revision: number,
): Promise<void> {
  await trx
    .updateTable('sync_counters')
    .set({revision})
    .where('owner_id', '=', ownerId)
    .execute();
}
