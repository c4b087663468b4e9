import {sql} from 'kysely';
import {backendForTests, PASSWORD} from '../support/backend';

const backend = backendForTests();
const post = (path: string, body: unknown) =>
  backend.server.call('POST', path, body);
const signUp = (email: string, password = PASSWORD, displayName = 'Mara') =>
  post('/auth/signup', {email, password, displayName});
const verify = (email: string, code = backend.codeFor(email)) =>
  post('/auth/verify', {email, code});
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

test('there is no session until the mailed code is entered', async () => {
  const email = backend.newEmail();
  const started = await signUp(` ${email.toUpperCase()} `);
  expect(started.status).toBe(202);
  expect(Object.keys(started.body)).toEqual(['message']);
  const early = await post('/auth/signin', {email, password: PASSWORD});
  expect(early.body.code).toBe('unverified');

  const code = backend.codeFor(email);
  expect(backend.lastMailTo(email)).toMatchObject({
    subject: 'Your Lapbeam sign-up code',
    from: expect.stringContaining('Lapbeam'),
    html: expect.stringContaining(code),
  });
  const {body} = await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body).toEqual({
    accessToken: expect.any(String),
    refreshToken: expect.any(String),
    user: {
      id: expect.any(String),
      email,
      displayName: 'Mara',
      createdAt: expect.any(Number),
    },
  });
});

test('a code works once, even when it is entered twice at the same moment', async () => {
  const email = backend.newEmail();
  await signUp(email);
  const replies = await Promise.all([verify(email), verify(email)]);
  expect(replies.map(({status}) => status).sort()).toEqual([200, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const email = backend.newEmail();
  await signUp(email);
  const wrong = otherThan(backend.codeFor(email));
  await Promise.all(Array.from({length: tries}, () => verify(email, wrong)));
  expect((await verify(email)).status).toBe(status);
});

test.each([
  [14, 200],
  [15, 400],
])('after %i minutes a code gets %i', async (minutes, status) => {
  const email = backend.newEmail();
  await signUp(email);
  await sql`update codes set expires_at = expires_at - make_interval(mins => ${minutes})`.execute(
    backend.db,
  );
  expect((await verify(email)).status).toBe(status);
});

test('a code serves only its own address and purpose', async () => {
  const [email, other] = [backend.newEmail(), backend.newEmail()];
  await signUp(email);
  const code = backend.codeFor(email);
  expect((await verify(other, code)).body.code).toBe('wrongCode');
  const reset = await post('/auth/reset/confirm', {
    email,
    code,
    password: PASSWORD,
  });
  expect(reset.body.code).toBe('wrongCode');
  expect((await verify(email, code)).status).toBe(200);
});

test('resending does not reset the daily cap', async () => {
  const email = backend.newEmail();
  await Promise.all(Array.from({length: 10}, () => signUp(email)));
  expect(await signUp(email)).toMatchObject({
    status: 429,
    body: {message: 'The limit is 10 codes a day. Try again tomorrow.'},
  });
  expect(backend.catcher.mails.filter(({to}) => to === email)).toHaveLength(10);
  await sql`update attempts set expires_at = expires_at - interval '1 day'`.execute(
    backend.db,
  );
  expect((await signUp(email)).status).toBe(202);
});

test('a stranger who signs up first with an address gains nothing', async () => {
  const email = backend.newEmail();
  await signUp(email, 'the stranger’s password', 'Stranger');
  await signUp(email);
  expect((await verify(email)).body.user.displayName).toBe('Mara');
  const stranger = await post('/auth/signin', {
    email,
    password: 'the stranger’s password',
  });
  expect(stranger.status).toBe(401);
});

test('the code of a stranger’s later sign-up does not finish the owner’s', async () => {
  const email = backend.newEmail();
  await signUp(email);
  await signUp(email, 'the stranger’s password');
  const reply = await post('/auth/verify', {
    email,
    code: backend.codeFor(email),
    password: PASSWORD,
  });
  expect(reply.body.code).toBe('wrongCode');
});

describe('from another IP address than the sign-up’s', () => {
  async function signUpAndVerify(extraFields: object) {
    const email = backend.newEmail();
    await signUp(email);
    return backend.server.call(
      'POST',
      '/auth/verify',
      {email, code: backend.codeFor(email), ...extraFields},
      {'x-forwarded-for': '203.0.113.7'},
    );
  }

  test('the code alone is rejected', async () => {
    expect((await signUpAndVerify({})).body.code).toBe('wrongCode');
  });

  test('the code with the sign-up’s password is accepted', async () => {
    expect((await signUpAndVerify({password: PASSWORD})).status).toBe(200);
  });
});

test('a taken address gets the same answers, and its owner a mail without a code', async () => {
  const {email} = await backend.signUp();
  const answers = async (address: string) =>
    [
      await signUp(address, 'another password'),
      await post('/auth/signin', {
        email: address,
        password: 'another password',
      }),
    ].map(({status, body}) => ({status, body}));
  expect(await answers(email)).toEqual(await answers(backend.newEmail()));
  expect(backend.lastMailTo(email).subject).toMatch(/already have/);
  expect(backend.codeFor(email)).toBeUndefined();
  expect((await post('/auth/signin', {email, password: PASSWORD})).status).toBe(
    200,
  );
});

test.each([
  ['email', {email: 'mara@example'}],
  ['email', {email: 'a@example.com, b@example.com'}],
  ['password', {password: 'short'}],
  ['displayName', {displayName: 'x'.repeat(61)}],
  ['displayName', {displayName: 'Ma\u0000ra'}],
])('a bad %s is named: %j', async (field, change) => {
  const reply = await post('/auth/signup', {
    email: backend.newEmail(),
    password: PASSWORD,
    displayName: 'Mara',
    ...change,
  });
  expect(reply).toMatchObject({status: 400, body: {code: 'invalid', field}});
});
