import {createApp} from '../../server/app';
import {ensureDatabase} from './databases';
import {localSettings} from './localSettings';
import {TEST_LOGINS} from './testLogins';
import {upsertLogins} from './upsertLogins';

export interface DevServer {
  url: string;
  close(): Promise<void>;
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
  await upsertLogins(databaseUrl, TEST_LOGINS);
  return {url, close: () => app.close()};
}
