import {databaseAdvice} from '../../dev/server/databaseAdvice';
import {createScratchDatabase} from '../../dev/server/databases';
import {databaseUrl} from '../../dev/server/environment';
import {startDevServer} from '../../dev/server/startDevServer';
import {TEST_LOGINS} from '../../dev/server/testLogins';
import {callTo} from '../support/http';
import {startRelay} from '../support/relay';

const UNUSED_SMTP = 'smtp://mail.invalid';
const adviceFor = (url: string) =>
  startDevServer(url, UNUSED_SMTP).catch(databaseAdvice);

test('the database is created at the first start, and the test logins work at every start', async () => {
  const database = await createScratchDatabase();
  await database.drop();
  try {
    for (const login of TEST_LOGINS) {
      const server = await startDevServer(database.url, UNUSED_SMTP);
      const reply = await callTo(server.url)('POST', '/auth/signin', login);
      await server.close();
      expect(reply.body.user.displayName).toBe(login.displayName);
    }
  } finally {
    await database.drop();
  }
});

test('a PostgreSQL that is down is named, with the line to set', async () => {
  const relay = await startRelay(databaseUrl, 5432);
  relay.close();
  expect(await adviceFor(relay.url)).toMatch(
    /does not answer.*\.env:\s+DATABASE_URL=/,
  );
});

test.each([
  ['28P01', 'password authentication failed', 'refused the login'],
  [
    undefined,
    'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
    'refused the login',
  ],
  ['42501', 'permission denied to create database', 'CREATEDB'],
])('error %s (%s) gets its own advice', (code, message, advice) => {
  expect(databaseAdvice(Object.assign(new Error(message), {code}))).toContain(
    advice,
  );
});
