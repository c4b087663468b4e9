import fc from 'fast-check';
import {workoutSchema} from '../../domain/validation';
import {backendForTests, PASSWORD} from '../support/backend';
import {aWorkout, passes} from '../support/builders';
import {disableRateLimits} from '../support/disableRateLimits';
import {createMutatedBodyArbitrary, listPaths} from '../support/mutatedBody';
import {getRunCount} from '../support/runCount';
import {
  acceptAll,
  dataOf,
  exerciseShare,
  workoutShare,
} from '../support/shares';

disableRateLimits();
const backend = backendForTests();

/** Sends `runCount` mutations of `validBody`, and expects a success or a 4xx error body for each. */
const fuzzRoute = (
  validBody: object,
  runCount: number,
  sendBody: (body: unknown) => ReturnType<typeof backend.server.call>,
) =>
  fc.assert(
    fc.asyncProperty(
      createMutatedBodyArbitrary(() => validBody),
      async mutatedBody => {
        await backend.db.deleteFrom('attempts').execute();
        const {status, body} = await sendBody(mutatedBody);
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
    {seed: 11, numRuns: getRunCount(runCount)},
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
])('no body makes %s %s fail', async (method, path, validBody) => {
  const {call} = await backend.signUp();
  await fuzzRoute(validBody, 40, body => call(method, path, body));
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
  for (const validBody of [
    exerciseShare(user.email),
    workoutShare(user.email, detections, workout),
  ]) {
    await fuzzRoute(validBody, listPaths(validBody).length * 4, body =>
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
