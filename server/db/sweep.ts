import type {Routes} from '../context';
import {deleteExpiredUploads} from '../sync/deleteExpiredUploads';
import type {Db} from './database';
import {NOW} from './database';

const SWEEP_EVERY_MS = 60 * 60_000;
const EXPIRING = ['attempts', 'codes', 'sessions'] as const;

async function sweep(db: Db): Promise<void> {
  for (const table of EXPIRING) {
    await db.deleteFrom(table).where('expires_at', '<', NOW).execute();
  }
  await db.deleteFrom('shares').where('to_user_id', 'is', null).execute();
  await deleteExpiredUploads(db);
}

/** Deletes rows that nobody can use any more. No query relies on it: each checks expiry itself. */
export const sweeper: Routes = async (app, {db}) => {
  const run = (): Promise<void> =>
    sweep(db).catch(err =>
      app.log.warn({err}, 'could not delete expired rows'),
    );
  await run();
  const timer = setInterval(run, SWEEP_EVERY_MS);
  app.addHook('onClose', async () => clearInterval(timer));
};
