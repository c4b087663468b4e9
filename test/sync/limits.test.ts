import {json} from 'node:stream/consumers';
import {gzipSync} from 'node:zlib';
import {backendForTests} from '../support/backend';
import {anAthlete, anExercise, aTeam, aWorkout} from '../support/builders';
import {spawnCapped, startCappedServer} from '../support/cappedServer';
import {theLargestWorkout} from '../support/largest';
import {exerciseShare, inboxOf, workoutShare} from '../support/shares';
import {change} from './change';

/** Far more than any of these needs. It only stops a runaway. */
const PATIENCE_MS = 20_000;

const backend = backendForTests();
let server, coach;

beforeAll(async () => {
  coach = await backend.signUp();
  server = await startCappedServer(backend.settings());
});
afterAll(() => server.stop());

async function post(path, body) {
  const reply = await fetch(server.url + path, {
    method: 'POST',
    signal: AbortSignal.timeout(PATIENCE_MS),
    headers: {
      authorization: `Bearer ${coach.accessToken}`,
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body: gzipSync(typeof body === 'string' ? body : JSON.stringify(body)),
  });
  const {message, results} = await reply.json();
  return message ?? results.at(-1).reason;
}

const many = (count, item = {}) => Array(count).fill(item);
const nested = (depth, core = '') =>
  '['.repeat(depth) + core + ']'.repeat(depth);
const pushOf = (kind, data, times = 1) => ({
  changes: many(times, change(kind, data)),
});
const withShared = (part, times) => ({
  ...pushOf('workout', {...aWorkout(), exercise: 0, roster: []}, times),
  shared: [part],
});
const workoutWith = (fields, times?) =>
  pushOf('workout', {...aWorkout(), ...fields}, times);

test('records at every limit are stored and reach a second device', async () => {
  const devices = spawnCapped('test/sync/atTheLimits.ts', {
    SERVER_URL: server.url,
    ACCESS_TOKEN: coach.accessToken,
  });
  expect(await json(devices.stdout)).toEqual({
    athletes: 10_001,
    members: 50,
    corrections: 5_000,
    detections: 200_000,
  });
});

test('the largest workout can be shared', async () => {
  const {workout, detections} = theLargestWorkout();
  await post('/shares', workoutShare(coach.email, detections, workout));
  expect(await inboxOf(coach)).toMatchObject([{athleteCount: 100}]);
});

test.each([
  [
    '60 characters',
    () => pushOf('athlete', anAthlete({name: 'a '.repeat(1e6)})),
  ],
  ['8 letters', () => pushOf('athlete', anAthlete({chipId: 'a'.repeat(1e6)}))],
  ['50 athletes', () => pushOf('team', aTeam(many(10_000, anAthlete())))],
  [
    '32 segments',
    () => pushOf('exercise', anExercise({segments: many(10_000)})),
  ],
  ['2,000 characters', () => workoutWith({note: 'a'.repeat(3e6)})],
  ['100 athletes', () => workoutWith({roster: many(10_000)})],
  ['5,000 corrections', () => workoutWith({corrections: many(10_000)})],
  ['200,000 detections', () => workoutWith({detectionCount: 1e15})],
  ['10,000 items', () => workoutWith({corrections: many(1e6)})],
  ['10,000 items', () => ({changes: many(1e6)})],
  ['100 athletes', () => workoutWith({roster: many(10_000, 0)}, 5)],
  ['200,000 values', () => workoutWith({roster: many(10_000, 0)}, 150)],
  ['200,000 values', () => workoutWith({corrections: many(5_000)}, 250)],
  [
    '200,000 values',
    () => withShared(JSON.stringify(anExercise({segments: many(10_000)})), 130),
  ],
  ['16 levels', () => `{"changes":${nested(1e6)}}`],
  [
    '16 levels',
    () => `{"changes":[{"kind":${nested(1_000, many(1e6, 0).join())}}]}`,
  ],
  [
    '16 levels',
    () =>
      withShared(
        `{"name":${nested(1_000, many(100, `[${many(9_000, 0)}]`).join())}}`,
        1,
      ),
  ],
  ['4 MB', () => '{}'.padEnd(1e8)],
])('a push far past a limit is refused: %s (%#)', async (limit, body) => {
  expect(await post('/sync/push', body())).toContain(limit);
});

test.each([
  [
    '/auth/signin',
    '16 levels',
    () => `{"email":${nested(2_000, many(29_000, 0).join())}}`,
  ],
  [
    '/auth/signin',
    '200 characters',
    () => ({email: 'a@example.com', password: 'a'.repeat(60_000)}),
  ],
  [
    '/support/messages',
    '5,000 characters',
    () => ({email: 'a@example.com', message: 'a'.repeat(60_000)}),
  ],
  [
    '/shares',
    '4 MB',
    () => exerciseShare('a@example.com', {segments: many(5e6)}),
  ],
])('%s far past a limit is refused: %s', async (path, limit, body) => {
  expect(await post(path, body())).toContain(limit);
});
