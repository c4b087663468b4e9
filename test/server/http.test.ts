import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {brotliCompressSync, gzipSync} from 'node:zlib';
import {RATE_LIMITS} from '../../server/http/rateLimits';
import {webApp} from '../../server/http/webApp';
import {readSettings} from '../../server/settings';
import {backendForTests, PASSWORD} from '../support/backend';

const backend = backendForTests();

async function sendRaw(
  method: string,
  path: string,
  body: string | Buffer,
  headers = {},
) {
  const response = await fetch(backend.server.url + path, {
    method,
    body: new Uint8Array(Buffer.from(body)),
    headers: {'content-type': 'application/json', ...headers},
  });
  return {status: response.status, ...(await response.json())};
}

test('the server names each missing setting, and repeats no value', () => {
  for (const name of [
    'DATABASE_URL',
    'SMTP_URL',
    'MAIL_FROM',
    'SUPPORT_EMAIL',
    'TOKEN_SECRET',
    'PORT',
  ]) {
    expect(() => readSettings({})).toThrow(`Set ${name} to `);
    expect(() => backend.settings({[name]: 'hunter2'})).toThrow(
      new RegExp(`^Set ${name} to (?!.*hunter2).*$`),
    );
  }
});

test('a request’s size is measured after decompression, and the refusal names the limit', async () => {
  const {accessToken} = await backend.signUp();
  const rename = (bytes: number) =>
    sendRaw('PATCH', '/me', gzipSync('{"displayName":"Mara"}'.padEnd(bytes)), {
      'content-encoding': 'gzip',
      authorization: `Bearer ${accessToken}`,
    });
  expect(await rename(4 * 2 ** 20)).toMatchObject({
    status: 200,
    displayName: 'Mara',
  });
  expect(await rename(4 * 2 ** 20 + 1)).toMatchObject({
    status: 413,
    code: 'tooLarge',
    message: expect.stringContaining('4 MB'),
  });
  expect(
    (await sendRaw('POST', '/auth/signin', '{}'.padEnd(70_000))).message,
  ).toContain('64 kB');
});

test.each([
  ['broken JSON', '/auth/signin', '{"email":', {}],
  ['plain text', '/auth/signin', '{}', {'content-type': 'text/plain'}],
  ['broken gzip', '/auth/signin', '{}', {'content-encoding': 'gzip'}],
  ['a broken address', '/shares/%E0%A4%A', '{}', {}],
])(
  '%s is refused in the one error shape',
  async (_name, path, body, headers) => {
    expect(await sendRaw('POST', path, body, headers)).toMatchObject({
      status: 400,
      code: 'invalid',
      message: expect.stringContaining('could not read'),
    });
  },
);

test('a club of fifty signs up on one Wi-Fi at the same moment', async () => {
  const replies = await Promise.all(
    Array.from({length: 50}, async () => {
      const body = {
        email: backend.newEmail(),
        password: PASSWORD,
        displayName: 'Athlete',
      };
      await backend.server.call('POST', '/auth/signup', body);
      return backend.server.call('POST', '/auth/verify', {
        email: body.email,
        code: backend.codeFor(body.email),
      });
    }),
  );
  expect(new Set(replies.map(({status}) => status))).toEqual(new Set([200]));
});

test('behind a proxy a flood stops only its own network, which cannot pose as another', async () => {
  const {app} = await backend.start({LOG_LEVEL: 'silent'});
  const from = (remoteAddress: string, claimed: string) =>
    app.inject({
      method: 'POST',
      url: '/auth/signout',
      remoteAddress,
      headers: {'x-forwarded-for': claimed},
    });
  for (let sent = 0; sent < RATE_LIMITS.anonymous.max; sent++) {
    await from('10.0.0.2', '203.0.113.7');
  }
  const refused = await from('10.0.0.2', '203.0.113.7');
  expect(refused.json().code).toBe('tooMany');
  expect(refused.headers['retry-after']).toBeDefined();
  expect((await from('10.0.0.2', '203.0.113.8, 203.0.113.7')).statusCode).toBe(
    429,
  );
  expect((await from('203.0.113.7', '203.0.113.8')).statusCode).toBe(429);
  expect((await from('10.0.0.2', '203.0.113.8')).statusCode).toBe(401);
});

describe('the web app', () => {
  const root = mkdtempSync(join(tmpdir(), 'lapbeam-web-'));
  let get: (path: string) => Promise<Response>;

  beforeAll(async () => {
    mkdirSync(join(root, 'assets'));
    writeFileSync(join(root, 'index.html'), 'the page');
    writeFileSync(join(root, 'assets/app-1a2b.js'), 'plain');
    writeFileSync(
      join(root, 'assets/app-1a2b.js.br'),
      brotliCompressSync('precompressed'),
    );
    const {url} = await backend.start({}, app => app.register(webApp, {root}));
    get = path => fetch(url + path, {headers: {'accept-encoding': 'br'}});
  });
  afterAll(() => rmSync(root, {recursive: true}));

  test.each(['/', '/workouts/42?from=a.b', '/members'])(
    'opens at %s, never from a stale cache',
    async path => {
      const response = await get(path);
      expect(await response.text()).toBe('the page');
      expect(response.headers.get('cache-control')).toBe('no-cache');
      expect(response.headers.get('content-security-policy')).toMatch(
        /^default-src 'self'(?!.*upgrade-insecure)/,
      );
    },
  );

  test('sends hashed files precompressed, to be kept for good', async () => {
    const response = await get('/assets/app-1a2b.js');
    expect(await response.text()).toBe('precompressed');
    expect(response.headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/assets/gone-9z9z.js', '/auth/nothing'])(
    'does not answer %s with the page',
    async path => {
      expect((await (await get(path)).json()).code).toBe('notFound');
    },
  );
});
