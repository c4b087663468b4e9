import {Migrator} from 'kysely';
import type {Db} from './database';
import {reasonOf} from './database';
import {MIGRATIONS} from './migrations';

/** One transaction under an advisory lock, so instances that start together take turns. */
export async function migrate(db: Db): Promise<void> {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) {
    throw new Error(
      `The database at DATABASE_URL cannot be used: ${reasonOf(error)}`,
      {cause: error},
    );
  }
}
