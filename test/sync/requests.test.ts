import {packBatches} from '../../domain/packing';
import {backendForTests} from '../support/backend';
import {anAthlete} from '../support/builders';
import {aTimedWorkout, manyPasses} from '../support/manyPasses';
import {change} from './change';

const backend = backendForTests();
let coach;

beforeEach(async () => {
  coach = await backend.signUp();
});

const push = (user, ...changes) => user.call('POST', '/sync/push', {changes});
const pull = async user => (await user.call('GET', '/sync/pull')).body.records;
const onLatest = async () => ({baseRevision: (await pull(coach))[0].revision});

const {id, workout, detections} = aTimedWorkout(9);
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
    change('workout', workout, {deleted: true, ...(await onLatest())}),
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
    change('workout', workout, {batches: others, ...(await onLatest())}),
  );
  const {body} = await push(
    coach,
    change('workout', {...workout, detectionCount: 5}, await onLatest()),
  );
  expect(body.results).toMatchObject([{outcome: 'refused'}]);
  expect(await pull(coach)).toMatchObject([{batches}]);
});

test('text that PostgreSQL cannot hold as it is comes back unchanged', async () => {
  const athlete = anAthlete({name: 'A\u0000b \ud83c \\u0000 \udfc3 "\''});
  await push(coach, change('athlete', athlete));
  expect(await pull(coach)).toMatchObject([{data: athlete}]);
});

test('a small push cannot grow into a huge one by naming a shared part again and again', async () => {
  const data = {...workout, exercise: 0, roster: Array(10_000).fill(0)};
  const shared = [JSON.stringify(Array(500_000).fill(0))];
  const {body} = await coach.call('POST', '/sync/push', {
    shared,
    changes: [change('workout', data)],
  });
  expect(body.results).toMatchObject([{outcome: 'refused'}]);
});

test.each([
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
