import {createApp} from '../../server/app';
import {hashPassword} from '../../server/auth/passwords';
import {openDatabase} from '../../server/db/database';
import {ensureDatabase} from './databases';
import {localSettings} from './localSettings';
import {TEST_LOGINS} from './testLogins';

export interface DevServer {
  url: string;
  close(): Promise<void>;
}

/** A changed password is set back, so that the printed logins always work. */
async function seedTestLogins(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl, console);
  for (const {email, password, displayName} of TEST_LOGINS) {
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

/** The real server, on a database that is created, migrated and given the test logins. */
export async function startDevServer(
  databaseUrl: string,
  smtpUrl: string,
): Promise<DevServer> {
  const settings = localSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
  });
  await ensureDatabase(databaseUrl);
  const app = createApp(settings);
  const url = await app.listen({host: settings.HOST, port: settings.PORT});
  await seedTestLogins(databaseUrl);
  return {url, close: () => app.close()};
}
