import fc from 'fast-check';
import {workoutSchema} from '../../domain/validation';
import {backendForTests, PASSWORD} from '../support/backend';
import {aWorkout, passes} from '../support/builders';
import {
  acceptAll,
  dataOf,
  exerciseShare,
  workoutShare,
} from '../support/shares';

const backend = backendForTests();

const oddValue = fc.oneof(
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
  fc.constantFrom<unknown>(
    undefined,
    null,
    '',
    'a\u0000b',
    '\ud800',
    1e308,
    -1,
    0.5,
    2 ** 53,
    [null],
    [[]],
    {toString: 1},
    {constructor: 1},
    {length: 1e9},
  ),
);

const pathsIn = (value: unknown): string[][] => [
  [],
  ...Object.entries(typeof value === 'object' && value ? value : {}).flatMap(
    ([key, item]) => pathsIn(item).map(path => [key, ...path]),
  ),
];

function replaced(
  value: unknown,
  [key, ...rest]: string[],
  odd: unknown,
): unknown {
  return key === undefined
    ? odd
    : Object.assign(Array.isArray(value) ? [] : {}, value, {
        [key]: replaced(Object(value)[key], rest, odd),
      });
}

/** Sends a good body many times, each with one of its values replaced. */
const fuzz = (
  good: object,
  numRuns: number,
  send: (body: unknown) => ReturnType<typeof backend.server.call>,
) =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...pathsIn(good)),
      oddValue,
      async (path, odd) => {
        await backend.db.deleteFrom('attempts').execute();
        const {status, body} = await send(replaced(good, path, odd));
        expect(status).toBeLessThan(500);
        expect(status).not.toBe(429);
        if (status >= 400) {
          expect(body).toMatchObject({
            code: expect.any(String),
            message: expect.any(String),
          });
        }
      },
    ),
    {seed: 11, numRuns},
  );

const [email, password, code] = [
  'fuzz@example.com',
  `not ${PASSWORD}`,
  '123456',
];

test.each([
  ['POST', '/auth/signup', {email, password, displayName: 'Mara'}],
  ['POST', '/auth/verify', {email, code, password}],
  ['POST', '/auth/signin', {email, password}],
  ['POST', '/auth/reset', {email}],
  ['POST', '/auth/reset/confirm', {email, code, password}],
  ['POST', '/auth/refresh', {refreshToken: 'a.b'}],
  ['POST', '/auth/signout', {refreshToken: 'a.b'}],
  ['POST', '/support/messages', {email, message: 'Hello'}],
  ['PATCH', '/me', {displayName: 'Mara'}],
  ['POST', '/me/password', {password, newPassword: password}],
  ['DELETE', '/me', {password}],
  [
    'PATCH',
    '/shares/00000000-0000-4000-8000-000000000000',
    {state: 'accepted'},
  ],
])('no body makes %s %s fail', async (method, path, good) => {
  const {call} = await backend.signUp();
  await fuzz(good, 40, body => call(method, path, body));
});

test('a damaged share is refused, or becomes a valid record', async () => {
  const user = await backend.signUp();
  const detections = passes('1@0 1@12340 1@24900');
  const workout = aWorkout({}, detections);
  const [{athleteId}] = workout.roster;
  workout.corrections = [
    {kind: 'giveRun', pass: detections[1], athleteId},
    {kind: 'handOver', pass: detections[1], athleteId},
    {kind: 'assignChip', chipId: 'B2', athleteId},
  ];
  for (const good of [
    exerciseShare(user.email),
    workoutShare(user.email, detections, workout),
  ]) {
    await fuzz(good, pathsIn(good).length * 4, body =>
      user.call('POST', '/shares', body),
    );
  }
  await acceptAll(user);
  const {workouts} = await dataOf(user);
  expect(workouts.length).toBeGreaterThan(0);
  expect(
    workouts.filter((copy: unknown) => !workoutSchema.isValidSync(copy)),
  ).toEqual([]);
});
