import {sql} from 'kysely';
import {RATE_LIMITS} from '../../server/http/rateLimits';
import {backendForTests, PASSWORD} from '../support/backend';
import {aPlan} from '../support/builders';
import {callTo} from '../support/http';
import {exerciseShare, inboxOf} from '../support/shares';

const backend = backendForTests();

const resetQuotas = () => backend.db.deleteFrom('attempts').execute();
const setQuotaCounts = (count: number) =>
  backend.db.updateTable('attempts').set({count}).execute();

beforeEach(resetQuotas);
afterEach(() => jest.restoreAllMocks());

const createList = (length: number) => Array(length).fill(0);
const createNestedList = (depth: number): unknown[] =>
  depth > 1 ? [createNestedList(depth - 1)] : [];

/** The body and `extra` hold 22 values, and 19 full lists hold 190,000. */
const createExtraForValueCount = (valueCount: number) => [
  ...Array(19).fill(createList(10_000)),
  createList(valueCount - 190_022),
];

test.each([
  ['16 levels', 16, (depth: number) => createNestedList(depth - 1)],
  ['10,000 items', 10_000, createList],
  ['200,000 values', 200_000, createExtraForValueCount],
])('a JSON body may have exactly %s', async (rule, limit, createExtra) => {
  const {call} = await backend.signUp();
  const sendBody = (size: number) =>
    call('PATCH', '/me', {displayName: 'Mara', extra: createExtra(size)});

  expect((await sendBody(limit)).status).toBe(200);
  expect((await sendBody(limit + 1)).body.message).toContain(rule);
});

test('an anonymous body may have exactly 64 kB', async () => {
  const sendBytes = (byteCount: number) =>
    backend.server.call('POST', '/auth/signout', {
      refreshToken: 'a'.repeat(byteCount - '{"refreshToken":""}'.length),
    });

  expect((await sendBytes(65_536)).status).toBe(204);
  expect((await sendBytes(65_537)).status).toBe(413);
});

test.each([
  ['password', 8, 7, '/auth/signup'],
  ['password', 200, 201, '/auth/signup'],
  ['displayName', 1, 0, '/auth/signup'],
  ['displayName', 60, 61, '/auth/signup'],
  ['message', 5_000, 5_001, '/support/messages'],
])(
  '%s may have %i characters, but not %i',
  async (field, validLength, invalidLength, path) => {
    const sendField = (length: number) =>
      backend.server.call('POST', path, {
        email: backend.newEmail(),
        password: PASSWORD,
        displayName: 'Mara',
        [field]: 'a'.repeat(length),
      });

    expect((await sendField(validLength)).status).toBeLessThan(300);
    expect((await sendField(invalidLength)).body).toMatchObject({field});
  },
);

describe('the code quota of a network', () => {
  const requestCode = (ip: string, email = backend.newEmail()) =>
    backend.server.call(
      'POST',
      '/auth/reset',
      {email},
      {'x-forwarded-for': ip},
    );

  /** After two requests for different addresses, only the network's counter is 2. */
  async function setNetworkCodeCount(ip: string, count: number) {
    await requestCode(ip);
    await requestCode(ip);
    await sql`update attempts set count = ${count} where count = 2`.execute(
      backend.db,
    );
  }

  test('allows exactly 500 codes', async () => {
    await setNetworkCodeCount('203.0.113.1', 499);

    expect((await requestCode('203.0.113.1')).status).toBe(202);
    expect((await requestCode('203.0.113.1')).body.message).toContain(
      '500 codes from one network',
    );
  });

  test('does not charge a rejected request to the e-mail address', async () => {
    const email = backend.newEmail();
    await setNetworkCodeCount('203.0.113.1', 500);
    for (let attempt = 0; attempt < 10; attempt++) {
      await requestCode('203.0.113.1', email);
    }

    expect((await requestCode('203.0.113.2', email)).status).toBe(202);
  });

  test('is shared by an IPv6 /64 subnet', async () => {
    await setNetworkCodeCount('2001:db8:0:1::1', 500);

    expect((await requestCode('2001:db8:0:1::2')).status).toBe(429);
    expect((await requestCode('2001:db8:0:2::1')).status).toBe(202);
  });
});

test.each([
  ['/support/messages', 30, 204],
  ['/auth/signin', 10, 401],
])(
  'the network quota of %s is shared by an IPv6 /64 subnet',
  async (path, limit, allowedStatus) => {
    const body = {email: 'a@example.com', password: 'wrong', message: 'Hello'};
    const sendFrom = (ip: string) =>
      backend.server.call('POST', path, body, {'x-forwarded-for': ip});
    await sendFrom('2001:db8:0:1::1');
    await setQuotaCounts(limit);

    expect((await sendFrom('2001:db8:0:1::2')).status).toBe(429);
    expect((await sendFrom('2001:db8:0:2::1')).status).toBe(allowedStatus);
  },
);

test.each([
  ['user', 200],
  ['network', 429],
] as const)(
  'past the %s rate limit, another user on the network gets %i',
  async (limitName, otherUserStatus) => {
    jest.replaceProperty(RATE_LIMITS[limitName], 'max', 2);
    const {url} = await backend.start();
    const [user, otherUser] = [await backend.signUp(), await backend.signUp()];

    const statuses = [];
    for (const {accessToken} of [user, user, user, otherUser]) {
      statuses.push((await callTo(url, accessToken)('GET', '/me')).status);
    }

    expect(statuses).toEqual([200, 200, 429, otherUserStatus]);
  },
);

test('the inbox lists the newest 200 of 2,000 shares', async () => {
  const user = await backend.signUp();
  const sendShare = (name: string) =>
    user.call('POST', '/shares', exerciseShare(user.email, aPlan({name})));
  await sendShare('Older');
  await sql`
    insert into shares (from_user_id, to_user_id, kind, record_id, preview, payload)
    select from_user_id, to_user_id, kind, gen_random_uuid(), preview, payload
    from shares, generate_series(1, 1998)
  `.execute(backend.db);
  await sendShare('Newest');

  const inbox = await inboxOf(user);

  expect(inbox).toHaveLength(200);
  expect(inbox[0].name).toBe('Newest');
});

test.each([
  [364, 200],
  [366, 401],
])('a refresh token unused for %i days gets %i', async (days, status) => {
  const {refreshToken} = await backend.signUp();
  await sql`update sessions set expires_at = expires_at - make_interval(days => ${days})`.execute(
    backend.db,
  );

  expect(
    await backend.server.call('POST', '/auth/refresh', {refreshToken}),
  ).toMatchObject({status});
});
