import {createApiClient} from '../../src/services/api/client';
import {createTestNetwork} from '../support/standIns';

const answer = (status: number, body: unknown) => async () =>
  new Response(typeof body === 'string' ? body : JSON.stringify(body), {
    status,
  });
const ours = (status: number, code: string) =>
  answer(status, {code, message: 'Why', field: 'name'});

test.each([
  ['a failed validation', ours(400, 'invalid'), 'invalid', true],
  ['a request that is too large', ours(413, 'tooLarge'), 'tooLarge', true],
  ['a 401', ours(401, 'unauthorized'), 'unauthorized', false],
  ['a 429', ours(429, 'tooMany'), 'tooMany', false],
  ['a 503', ours(503, 'unavailable'), 'unavailable', false],
  ['a 408', answer(408, {message: 'Client Timeout'}), 'unreachable', false],
  ['a proxy’s 401', answer(401, '<html>'), 'unreachable', false],
  ['a Wi-Fi login page', answer(200, '<html>'), 'unreachable', false],
])(
  '%s is told apart as a refusal or a passing failure',
  async (_name, serve, code, isRefusal) => {
    await expect(
      createApiClient(createTestNetwork(serve)).request('GET', '/me'),
    ).rejects.toMatchObject({code, isRefusal});
  },
);

test('being offline is said so', async () => {
  const network = createTestNetwork();
  network.online.set(false);
  await expect(createApiClient(network).request('GET', '/me')).rejects.toThrow(
    'You are offline',
  );
});

test('a server that never answers is given up on', async () => {
  const serve = jest.fn((_path, _init) => new Promise<Response>(() => {}));
  const call = createApiClient(createTestNetwork(serve)).request('GET', '/me', {
    timeoutMs: 1,
  });
  await expect(call).rejects.toMatchObject({code: 'timeout', isRefusal: false});
  expect(serve.mock.calls[0][1].signal.aborted).toBe(true);
});

test('any number of 401s, at once or late, cause one refresh', async () => {
  let token = 'stale';
  const renew = jest.fn(async () => {
    await new Promise(setImmediate);
    return (token = 'fresh');
  });
  const client = createApiClient(
    createTestNetwork(async (path, {headers}) => {
      await (path === '/late' ? Promise.resolve().then(() => others) : null);
      const isFresh =
        new Headers(headers).get('authorization') === 'Bearer fresh';
      return (isFresh ? answer(200, [path]) : ours(401, 'unauthorized'))();
    }),
    {accessToken: () => token, renew},
  );
  const late = client.request('GET', '/late');
  const others: Promise<unknown> = Promise.all(
    ['/a', '/b', '/c'].map(path => client.request('GET', path)),
  );
  expect(await others).toEqual([['/a'], ['/b'], ['/c']]);
  expect(await late).toEqual(['/late']);
  expect(renew).toHaveBeenCalledTimes(1);
});
