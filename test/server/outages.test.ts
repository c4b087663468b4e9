import {sql} from 'kysely';
import {createScratchDatabase} from '../../dev/server/databases';
import {backendForTests, PASSWORD} from '../support/backend';
import {callTo} from '../support/http';
import {startRelay} from '../support/relay';

const backend = backendForTests();
const UNAVAILABLE = {
  status: 503,
  body: {code: 'unavailable', message: expect.stringContaining('Try again')},
};
const signUpBody = () => ({
  email: backend.newEmail(),
  password: PASSWORD,
  displayName: 'Mara',
});

let relay: Awaited<ReturnType<typeof startRelay>>;
afterEach(() => relay?.close());

/** Holds a rename at a row lock, and runs `meanwhile` with the database process that waits. */
async function duringRequest(url: string, meanwhile: (pid: number) => unknown) {
  const {id, accessToken} = await backend.signUp();
  const {reply} = await backend.db.transaction().execute(async trx => {
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', id)
      .forUpdate()
      .execute();
    const pending = callTo(url, accessToken)('PATCH', '/me', {
      displayName: 'Renamed',
    });
    let waiting;
    while (!waiting) {
      [waiting] = (
        await sql<{
          pid: number;
        }>`select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
          backend.db,
        )
      ).rows;
    }
    await meanwhile(waiting.pid);
    return {reply: pending};
  });
  return reply;
}

test('a database lost in mid-transaction gives 503, signs nobody out and uses up no code', async () => {
  relay = await startRelay(backend.database.url, 5432);
  const {call, url} = await backend.start({DATABASE_URL: relay.url});
  const user = await backend.signUp();
  const body = signUpBody();
  await call('POST', '/auth/signup', body);
  const verify = () =>
    call('POST', '/auth/verify', {
      email: body.email,
      code: backend.codeFor(body.email),
    });

  relay.cutAt('insert into "sessions"');
  expect(await verify()).toMatchObject(UNAVAILABLE);
  expect(await call('GET', '/health')).toMatchObject(UNAVAILABLE);
  expect(await callTo(url, user.accessToken)('GET', '/me')).toMatchObject(
    UNAVAILABLE,
  );
  expect(
    await call('POST', '/auth/refresh', {refreshToken: user.refreshToken}),
  ).toMatchObject(UNAVAILABLE);

  relay.mend();
  expect((await call('GET', '/health')).body).toEqual({status: 'ok'});
  expect((await verify()).status).toBe(200);
});

test('a connection that PostgreSQL ends in mid-request gives 503, and the next request works', async () => {
  const reply = await duringRequest(backend.server.url, pid =>
    sql`select pg_terminate_backend(${pid}, 5000)`.execute(backend.db),
  );
  expect(reply).toMatchObject(UNAVAILABLE);
  expect((await backend.server.call('GET', '/health')).status).toBe(200);
});

test('a mail server lost in mid-mail gives 503 for any address, and costs none of the day’s codes', async () => {
  relay = await startRelay(backend.catcher.url);
  const {call} = await backend.start({SMTP_URL: relay.url});
  const body = signUpBody();

  relay.cutAt('Subject:');
  for (let tries = 0; tries < 11; tries++) {
    expect(await call('POST', '/auth/signup', body)).toMatchObject(UNAVAILABLE);
  }
  for (const {email} of [body, await backend.signUp()]) {
    expect(await call('POST', '/auth/reset', {email})).toMatchObject(
      UNAVAILABLE,
    );
  }
  expect(
    await call('POST', '/support/messages', {
      email: body.email,
      message: 'Help',
    }),
  ).toMatchObject(UNAVAILABLE);
  expect((await call('GET', '/health')).status).toBe(200);

  relay.mend();
  expect((await call('POST', '/auth/signup', body)).status).toBe(202);
});

test('a server that is stopped in mid-request finishes it first', async () => {
  let onClosing = () => {};
  const {app, url} = await backend.start({}, starting =>
    starting.addHook('preClose', async () => onClosing()),
  );
  let closed;
  const reply = await duringRequest(
    url,
    () =>
      new Promise<void>(resolve => {
        onClosing = resolve;
        closed = app.close();
      }),
  );
  expect(reply.body.displayName).toBe('Renamed');
  expect(reply.headers.get('connection')).toBe('close');
  await closed;
  expect(app.server.listening).toBe(false);
});

test('instances that start together on an empty database all come up', async () => {
  const empty = await createScratchDatabase();
  try {
    const servers = await Promise.all(
      [1, 2, 3, 4].map(() => backend.start({DATABASE_URL: empty.url})),
    );
    for (const {call} of servers) {
      expect((await call('POST', '/auth/signin', signUpBody())).body.code).toBe(
        'wrongCredentials',
      );
    }
  } finally {
    await empty.drop();
  }
});
