import {sql} from 'kysely';
import {startSession} from '../../server/auth/sessions';
import {loadUser} from '../../server/auth/users';
import {backendForTests, PASSWORD} from '../support/backend';
import {callTo} from '../support/http';

const NEW_PASSWORD = 'caf\u00e9 au lait, no sugar';

const backend = backendForTests();
const post = (path: string, body: unknown) =>
  backend.server.call('POST', path, body);
const signIn = (
  email: string,
  password: string,
  network = '203.0.113.1',
  server = backend.server,
) =>
  server.call(
    'POST',
    '/auth/signin',
    {email, password},
    {'x-forwarded-for': network},
  );

async function reset(email: string) {
  await post('/auth/reset', {email});
  return post('/auth/reset/confirm', {
    email,
    code: backend.codeFor(email),
    password: NEW_PASSWORD,
  });
}

test('a finished reset ends every session, and signs the caller in', async () => {
  const user = await backend.signUp();
  const {body} = await reset(user.email);
  expect(
    (await callTo(backend.server.url, body.accessToken)('GET', '/me')).status,
  ).toBe(200);
  expect((await user.call('GET', '/me')).status).toBe(401);
  expect(
    (await post('/auth/refresh', {refreshToken: user.refreshToken})).status,
  ).toBe(401);
  expect((await signIn(user.email, PASSWORD)).status).toBe(401);
  expect((await signIn(user.email, NEW_PASSWORD.normalize('NFD'))).status).toBe(
    200,
  );
});

test('a sign-in that checked the old password just before a reset gets no session', async () => {
  const {id, email} = await backend.signUp();
  const checked = await loadUser(backend.db, id);
  await reset(email);
  await expect(
    startSession({db: backend.db, settings: backend.settings()}, checked),
  ).rejects.toMatchObject({code: 'unauthorized'});
});

test('reset and sign-in answer alike whether or not the address has an account', async () => {
  const unknown = backend.newEmail();
  const answers = async (email: string) =>
    [
      await post('/auth/reset', {email}),
      await post('/auth/reset/confirm', {
        email,
        code: backend.codeFor(email) === '000000' ? '000001' : '000000',
        password: NEW_PASSWORD,
      }),
      await signIn(email, 'a wrong password'),
    ].map(({status, body}) => ({status, body}));
  expect(await answers(unknown)).toEqual(
    await answers((await backend.signUp()).email),
  );
  expect(backend.codeFor(unknown)).toBeUndefined();
});

test('wrong passwords are limited across instances, without locking the owner out elsewhere', async () => {
  const {email} = await backend.signUp();
  const servers = [backend.server, await backend.start()];
  const guesses = await Promise.all(
    Array.from({length: 14}, (_, index) =>
      signIn(email, `guess ${index}`, '203.0.113.9', servers[index % 2]),
    ),
  );
  expect(guesses.filter(({status}) => status === 401)).toHaveLength(10);
  expect((await signIn(email, PASSWORD, '203.0.113.9')).body).toEqual({
    code: 'tooMany',
    message:
      'The limit is 10 wrong passwords in 15 minutes. Try again in 15 minutes.',
  });
  expect((await signIn(email, PASSWORD)).status).toBe(200);
});

test('guesses from many networks are limited too', async () => {
  const {email} = await backend.signUp();
  const guesses = await Promise.all(
    Array.from({length: 52}, (_, index) =>
      signIn(email, 'a guess', `198.51.100.${index}`),
    ),
  );
  expect(guesses.filter(({status}) => status === 429)).toHaveLength(2);
});

test('changing the password needs the old one, and signs out the other devices only', async () => {
  const user = await backend.signUp();
  const other = callTo(
    backend.server.url,
    (await signIn(user.email, PASSWORD)).body.accessToken,
  );
  const change = (password: string) =>
    user.call('POST', '/me/password', {password, newPassword: NEW_PASSWORD});
  expect(await change('not my password')).toMatchObject({
    status: 403,
    body: {field: 'password'},
  });
  expect((await change(PASSWORD)).status).toBe(204);
  expect((await user.call('GET', '/me')).status).toBe(200);
  expect((await other('GET', '/me')).status).toBe(401);
  expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
});

test('neither the database nor the log holds a password, token or code', async () => {
  const email = backend.newEmail();
  await post('/auth/signup', {email, password: PASSWORD, displayName: 'Mara'});
  const signUpCode = backend.codeFor(email);
  const {body} = await post('/auth/verify', {email, code: signUpCode});
  await callTo(backend.server.url, body.accessToken)(
    'GET',
    `/me?token=${body.refreshToken}`,
  );
  await post('/auth/reset', {email});

  const {rows} = await sql`
    select users::text from users where email = ${email}
    union all select code_hash from codes
    union all select family_hash || token_hash from sessions`.execute(
    backend.db,
  );
  const kept = JSON.stringify(rows) + backend.logs.join('');
  expect(kept).toContain('$argon2id$');
  expect(backend.logs.map(line => JSON.parse(line).req?.url)).toContain(
    '/auth/verify',
  );
  for (const secret of [
    PASSWORD,
    body.accessToken,
    ...body.refreshToken.split('.'),
  ]) {
    expect(kept).not.toContain(secret);
  }
  expect(kept).not.toMatch(
    new RegExp(`"(${signUpCode}|${backend.codeFor(email)})\\b`),
  );
});
