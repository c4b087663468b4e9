import {hashPassword} from '../../server/auth/passwords';
import {openDatabase} from '../../server/db/database';
import type {Login} from './testLogins';

/** Creates a verified user for each of `logins`, or resets the password of an existing one. */
export async function upsertLogins(
  databaseUrl: string,
  logins: Login[],
): Promise<void> {
  const db = openDatabase(databaseUrl, console);
  for (const {email, password, displayName} of logins) {
    const password_hash = await hashPassword(password);
    await db
      .insertInto('users')
      .values({email, password_hash, display_name: displayName})
      .onConflict(conflict =>
        conflict.column('email').doUpdateSet({password_hash}),
      )
      .execute();
  }
  await db.destroy();
}
