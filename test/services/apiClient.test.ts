import {createApiClient} from '../../src/services/api/client';
import {createTestNetwork} from '../support/standIns';

const answer = (status: number, body: unknown) => async () =>
  new Response(typeof body === 'string' ? body : JSON.stringify(body), {
    status,
  });
const ours = (status: number, code: string) =>
  answer(status, {code, message: 'Why', field: 'name'});

test.each([
  ['a failed validation', ours(400, 'invalid'), 'invalid'],
  ['a request that is too large', ours(413, 'tooLarge'), 'tooLarge'],
  ['a 401', ours(401, 'unauthorized'), 'unauthorized'],
  ['a 429', ours(429, 'tooMany'), 'tooMany'],
  ['a 503', ours(503, 'unavailable'), 'unavailable'],
  ['a 408', answer(408, {message: 'Client Timeout'}), 'unreachable'],
  ['a proxy’s 401', answer(401, '<html>'), 'unreachable'],
  ['a Wi-Fi login page', answer(200, '<html>'), 'unreachable'],
])('%s rejects with its error code', async (_name, serve, code) => {
  await expect(
    createApiClient(createTestNetwork(serve)).request('GET', '/me'),
  ).rejects.toMatchObject({code});
});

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
  await expect(call).rejects.toMatchObject({code: 'timeout'});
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
