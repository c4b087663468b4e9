import {decodeJwt, SignJWT, UnsecuredJWT} from 'jose';
import {backendForTests, PASSWORD} from '../support/backend';
import {callTo} from '../support/http';

const backend = backendForTests();
const post = (path: string, body?: unknown, headers = {}) =>
  backend.server.call('POST', path, body, headers);
const refresh = (refreshToken: string) => post('/auth/refresh', {refreshToken});
const statusWith = async (accessToken: string) =>
  (await callTo(backend.server.url, accessToken)('GET', '/me')).status;

test('a plain client signs in, in any letter case, and its tokens work on every instance', async () => {
  const {email, id} = await backend.signUp();
  const {body, headers} = await post('/auth/signin', {
    email: email.toUpperCase(),
    password: PASSWORD,
  });
  expect(headers.get('set-cookie')).toBeNull();
  const other = await backend.start();
  expect(
    (await callTo(other.url, body.accessToken)('GET', '/me')).body.id,
  ).toBe(id);
  expect(
    (
      await other.call('POST', '/auth/refresh', {
        refreshToken: body.refreshToken,
      })
    ).status,
  ).toBe(200);
});

test('a refresh rotates the token, and a lost reply or two at once sign nobody out', async () => {
  const {refreshToken} = await backend.signUp();
  const lost = await refresh(refreshToken);
  expect(lost.body.refreshToken).not.toBe(refreshToken);
  for (const retry of await Promise.all([
    refresh(refreshToken),
    refresh(refreshToken),
  ])) {
    expect(retry.body.refreshToken).toBe(lost.body.refreshToken);
    expect(await statusWith(retry.body.accessToken)).toBe(200);
  }
  expect((await refresh(lost.body.refreshToken)).status).toBe(200);
});

test('a token used after its successor ends that session', async () => {
  const {refreshToken} = await backend.signUp();
  const second = (await refresh(refreshToken)).body;
  const third = (await refresh(second.refreshToken)).body;
  expect((await refresh(refreshToken)).status).toBe(401);
  expect((await refresh(third.refreshToken)).status).toBe(401);
  expect(await statusWith(third.accessToken)).toBe(401);
});

test.each(['access', 'refresh'])(
  'signing out with the %s token ends that session at once, and no other',
  async token => {
    const user = await backend.signUp();
    const other = (
      await post('/auth/signin', {email: user.email, password: PASSWORD})
    ).body;
    const reply = await (token === 'access'
      ? user.call('POST', '/auth/signout')
      : post('/auth/signout', {refreshToken: user.refreshToken}));
    expect(reply.status).toBe(204);
    expect(await statusWith(user.accessToken)).toBe(401);
    expect((await refresh(user.refreshToken)).status).toBe(401);
    expect(await statusWith(other.accessToken)).toBe(200);
  },
);

test('an expired, forged or unsigned access token is refused, and so is a refresh token', async () => {
  const user = await backend.signUp();
  const claims = decodeJwt(user.accessToken);
  const sign = (secret: string, changes = {}) =>
    new SignJWT({...claims, ...changes})
      .setProtectedHeader({alg: 'HS256'})
      .sign(Buffer.from(secret));
  const {TOKEN_SECRET} = backend.settings();
  expect(await statusWith(await sign(TOKEN_SECRET))).toBe(200);
  for (const token of [
    await sign(TOKEN_SECRET, {exp: claims.exp! - 15 * 60}),
    await sign('some other secret, just as long as ours'),
    new UnsecuredJWT(claims).encode(),
    user.refreshToken,
  ]) {
    expect(await statusWith(token)).toBe(401);
  }
});

test('a browser’s refresh token is only ever in a cookie that no script can read', async () => {
  const {email} = await backend.signUp();
  const signedIn = await post(
    '/auth/signin',
    {email, password: PASSWORD},
    {'lapbeam-session': 'cookie'},
  );
  const cookieOf = (reply: typeof signedIn) => ({
    cookie: reply.headers.get('set-cookie')!.split(';')[0],
  });
  expect(signedIn.headers.get('set-cookie')).toMatch(
    /Path=\/auth; HttpOnly; SameSite=Strict$/,
  );

  const refreshed = await post(
    '/auth/refresh',
    {},
    {...cookieOf(signedIn), 'x-forwarded-proto': 'https'},
  );
  expect(refreshed.headers.get('set-cookie')).toContain('Secure');
  expect(cookieOf(refreshed)).not.toEqual(cookieOf(signedIn));
  for (const {body} of [signedIn, refreshed]) {
    expect(Object.keys(body)).toEqual(['accessToken', 'user']);
  }

  const signedOut = await post('/auth/signout', {}, cookieOf(refreshed));
  expect(cookieOf(signedOut).cookie).toBe('lapbeam_refresh=');
  expect((await post('/auth/refresh', {}, cookieOf(refreshed))).status).toBe(
    401,
  );
});
