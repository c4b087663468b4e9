import {gzipSync} from 'node:zlib';
import fc from 'fast-check';
import {compactPush, SYNC_LIMITS} from '../../domain/api';
import {newId} from '../../domain/model';
import {packBatches} from '../../domain/packing';
import {backendForTests} from '../support/backend';
import {anAthlete, anExercise, aTeam} from '../support/builders';
import {aTimedWorkout, manyPasses} from '../support/manyPasses';

const backend = backendForTests();
let coach;

beforeEach(async () => {
  coach = await backend.signUp();
});

const change = (kind, data, more = {}) => ({
  kind,
  id: data.id,
  baseRevision: 0,
  draft: {id: newId(), edits: 1},
  updatedAt: 0,
  deleted: false,
  data,
  ...more,
});
const push = (user, ...changes) => user.call('POST', '/sync/push', {changes});
const pull = async user => (await user.call('GET', '/sync/pull')).body.records;

const {id, workout, detections} = aTimedWorkout(9, {
  corrections: [{kind: 'excludeLap', pass: {epoch: 0, chipId: 'A1', seq: 3}}],
});
const batches = packBatches(detections);

test("nobody reads or changes another's records, whatever ids they name", async () => {
  const other = await backend.signUp();
  await push(
    coach,
    change(
      'workout',
      {...workout, ownerId: other.id},
      {batches, ownerId: other.id},
    ),
  );
  expect(await pull(other)).toEqual([]);
  expect(
    (await other.call('GET', `/sync/batches/${id}?from=0`)).body.batches,
  ).toEqual([]);

  await push(
    other,
    change('workout', workout, {deleted: true, baseRevision: 1}),
  );
  expect(await pull(coach)).toEqual([
    expect.objectContaining({data: workout, batches}),
  ]);
});

test("a saved workout's detections cannot be changed", async () => {
  await push(coach, change('workout', workout, {batches}));
  const others = packBatches(manyPasses(9, 50));
  await coach.call('PUT', `/sync/batches/${id}`, {from: 0, batches: others});
  await push(
    coach,
    change('workout', workout, {batches: others, baseRevision: 1}),
  );
  const {body} = await push(
    coach,
    change('workout', {...workout, detectionCount: 5}, {baseRevision: 2}),
  );
  expect(body.results).toMatchObject([{outcome: 'refused'}]);
  expect(await pull(coach)).toMatchObject([{batches}]);
});

test('text that PostgreSQL cannot hold as it is comes back unchanged', async () => {
  const athlete = anAthlete({name: 'A\u0000b \ud83c \\u0000 \udfc3 "\''});
  await push(coach, change('athlete', athlete));
  expect(await pull(coach)).toMatchObject([{data: athlete}]);
});

test('a cursor from before a restore from backup starts over', async () => {
  await push(coach, change('athlete', anAthlete()));
  const {body} = await coach.call('GET', '/sync/pull?since=9999999999.5');
  expect(body.records).toHaveLength(1);
});

test('a request is measured after decompression, and its refusal names the limit', async () => {
  const reply = await fetch(`${backend.server.url}/sync/push`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${coach.accessToken}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync(`{"changes":[]${' '.repeat(SYNC_LIMITS.requestBytes)}}`),
  });
  expect(await reply.json()).toMatchObject({
    code: 'tooLarge',
    message: expect.stringContaining('4 MB'),
  });
});

test('a small push cannot grow into a huge one by naming a shared part again and again', async () => {
  const data = {...workout, exercise: 0, roster: Array(100_000).fill(0)};
  const shared = [JSON.stringify(Array(500_000).fill(0))];
  const {body} = await coach.call('POST', '/sync/push', {
    shared,
    changes: [change('workout', data)],
  });
  expect(body.results).toMatchObject([{outcome: 'refused'}]);
});

test.each([
  [
    'POST',
    '/sync/push',
    {changes: Array(10_001).fill(0)},
    'at most 10,000 changes',
  ],
  [
    'PUT',
    `/sync/batches/${id}`,
    {from: 0, batches: Array(101).fill(batches[0])},
    'at most 100 batches',
  ],
  [
    'PUT',
    `/sync/batches/${id}`,
    {from: 400, batches},
    'at most 200,000 detections',
  ],
])(
  '%s past a limit is refused by name (%#)',
  async (method, path, body, limit) => {
    expect(await coach.call(method, path, body)).toMatchObject({
      status: 400,
      body: {message: expect.stringContaining(limit)},
    });
  },
);

describe('no input makes the server fail', () => {
  const oddity = fc.oneof(
    fc.constantFrom(
      null,
      undefined,
      '',
      '\u0000',
      'a\ud800',
      -1,
      0.5,
      1e300,
      2 ** 31,
      'Infinity',
      [],
      [null],
      {},
      {toString: 1},
      JSON.parse('{"constructor":1}'),
    ),
    fc.jsonValue({maxDepth: 2}),
  );
  const pathsIn = value =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(
      ([key, child]) => [[key], ...pathsIn(child).map(path => [key, ...path])],
    );
  const replaced = (value, [key, ...rest], odd) =>
    Object.assign(Array.isArray(value) ? [] : {}, value, {
      [key]: rest.length ? replaced(value[key], rest, odd) : odd,
    });

  const fresh = data => ({...data, id: newId()});
  const pushOf = (kind, data, more?) => () => ({
    since: '0.0',
    changes: [change(kind, fresh(data), more)],
  });

  test.each([
    ['an athlete', 'POST', '/sync/push', pushOf('athlete', anAthlete())],
    ['a team', 'POST', '/sync/push', pushOf('team', aTeam([anAthlete()]))],
    ['an exercise', 'POST', '/sync/push', pushOf('exercise', anExercise())],
    ['a workout', 'POST', '/sync/push', pushOf('workout', workout, {batches})],
    [
      'a compact workout',
      'POST',
      '/sync/push',
      () => compactPush(pushOf('workout', workout, {batches})()),
    ],
    ['batches', 'PUT', `/sync/batches/${id}`, () => ({from: 0, batches})],
  ])('in any field of %s', async (_name, method, url, body) => {
    const paths = pathsIn(body());
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), oddity, async (path, odd) => {
        const {status} = await coach.call(
          method,
          url,
          replaced(body(), path, odd),
        );
        expect([200, 204, 400]).toContain(status);
      }),
      {seed: 7, numRuns: paths.length * Number(process.env.FUZZ_RUNS ?? 4)},
    );
    expect((await coach.call('GET', '/sync/pull')).status).toBe(200);
  });

  test.each(['%00', '1', '-1.0', '1.1.1', '1.0&since=2.0', '%ud800', '1e9.0'])(
    'in the cursor %s',
    async since => {
      expect(
        (await coach.call('GET', `/sync/pull?since=${since}`)).status,
      ).toBe(400);
    },
  );

  test.each(['name', 'unknown'])(
    'nested without end in the field %s',
    async field => {
      const body = JSON.stringify({
        changes: [change('athlete', anAthlete({[field]: 'DEEP'}))],
      });
      const reply = await fetch(`${backend.server.url}/sync/push`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${coach.accessToken}`,
          'content-type': 'application/json',
        },
        body: body.replace('"DEEP"', '['.repeat(50_000) + ']'.repeat(50_000)),
      });
      expect((await reply.json()).results).toHaveLength(1);
    },
  );
});
