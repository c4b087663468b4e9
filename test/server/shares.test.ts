import {LIMITS, newId} from '../../domain/model';
import {backendForTests, PASSWORD} from '../support/backend';
import {
  anAthlete,
  anExercise,
  aPlan,
  aWorkout,
  course,
  passes,
  rosterOf,
} from '../support/builders';
import {callTo} from '../support/http';
import {
  acceptAll,
  dataOf,
  exerciseShare,
  inboxOf,
  workoutShare,
} from '../support/shares';

const backend = backendForTests();
const twoUsers = () =>
  Promise.all([backend.signUp('Ruben Halvik'), backend.signUp()]);
const rowOf = (id: string) =>
  backend.db
    .selectFrom('shares')
    .select(['payload', 'preview'])
    .where('id', '=', id)
    .executeTakeFirst();

test('the inbox lists who, what and when, without payloads, to the recipient only', async () => {
  const [sender, recipient] = await twoUsers();
  await sender.call(
    'POST',
    '/shares',
    exerciseShare(recipient.email.toUpperCase()),
  );
  await sender.call('POST', '/shares', workoutShare(recipient.email));
  const card = {
    id: expect.any(String),
    from: {displayName: 'Ruben Halvik', email: sender.email},
    createdAt: expect.any(Number),
    sport: 'trackAndField',
    mode: 'split',
  };
  expect(await inboxOf(recipient)).toEqual([
    {
      ...card,
      kind: 'workout',
      name: 'Speed day',
      teamName: null,
      localDate: '2027-04-22',
      resolutionMs: 20,
      athleteCount: 1,
      leaders: [
        {
          athleteId: expect.any(String),
          name: 'Mara Velden',
          lapCount: 2,
          bestMs: 12_340,
          slowestMs: 12_560,
          averageMs: 12_450,
        },
      ],
    },
    {
      ...card,
      kind: 'exercise',
      name: '100 m laps',
      segments: course('1→1', 100),
    },
  ]);
  expect(await inboxOf(sender)).toEqual([]);
});

test('accepting twice, on two instances at once, gives one copy under a new id', async () => {
  const [sender, recipient] = await twoUsers();
  const exercise = anExercise();
  await sender.call(
    'POST',
    '/shares',
    exerciseShare(recipient.email, {...exercise, ownerId: sender.id}),
  );
  const [{id}] = await inboxOf(recipient);
  const elsewhere = callTo((await backend.start()).url, recipient.accessToken);
  const [first, second] = await Promise.all(
    [recipient.call, elsewhere].map(call =>
      call('PATCH', `/shares/${id}`, {state: 'accepted'}),
    ),
  );

  expect(second.body).toEqual(first.body);
  expect(first.body.recordId).not.toBe(exercise.id);
  const {records} = (await recipient.call('GET', '/sync/pull')).body;
  expect(records).toHaveLength(1);
  expect(records[0].data).toEqual({...exercise, id: first.body.recordId});
  expect((await dataOf(sender)).exercises).toEqual([]);
  expect(await rowOf(id)).toEqual({payload: null, preview: null});
});

test('a dismissed share is wiped, and cannot be accepted after all', async () => {
  const [sender, recipient] = await twoUsers();
  await sender.call('POST', '/shares', workoutShare(recipient.email));
  const [{id}] = await inboxOf(recipient);
  await recipient.call('PATCH', `/shares/${id}`, {state: 'dismissed'});
  expect(
    (await recipient.call('PATCH', `/shares/${id}`, {state: 'accepted'})).body,
  ).toEqual({
    code: 'conflict',
    message: 'You have already dismissed this share.',
  });
  expect(await dataOf(recipient)).toMatchObject({workouts: [], inbox: []});
  expect(await rowOf(id)).toEqual({payload: null, preview: null});
});

test.each([false, true])(
  'the server cleans what a sender did not (heart rate: %s)',
  async withHeartRate => {
    const [sender, recipient] = await twoUsers();
    const detections = [
      ...passes('1@0 1@12340', {chipId: 'REAL'}),
      ...passes('1@50', {chipId: 'OTHER', seq: 2}),
    ].map(pass => ({...pass, hr: 171}));
    const athlete = anAthlete({chipId: 'REAL', maxHr: 195});
    const workout = aWorkout(
      {roster: rosterOf([athlete]), exerciseId: newId(), teamId: newId()},
      detections,
    );
    workout.summary.unshift({...workout.summary[0], athleteId: newId()});
    const body = workoutShare(recipient.email, detections, workout);
    body.payload.withHeartRate = withHeartRate;
    await sender.call('POST', '/shares', body);
    await acceptAll(recipient);

    const [copy] = (await dataOf(recipient)).workouts;
    expect(copy).toMatchObject({
      exerciseId: null,
      teamId: null,
      roster: [{chipId: 'CHIP1', maxHr: null}],
      summary: [{bestMs: 12_340}],
    });
    expect(copy.detections).toEqual(
      passes('1@0 1@12340', {chipId: 'CHIP1'}).map(pass => ({
        ...pass,
        hr: withHeartRate ? 171 : undefined,
      })),
    );
    expect(JSON.stringify(copy)).not.toMatch(
      new RegExp(`REAL|OTHER|${workout.id}|${athlete.id}`),
    );
  },
);

test('an address without an account gets the same answer, and no inbox later', async () => {
  const [sender, recipient] = await twoUsers();
  const email = backend.newEmail();
  await backend.server.call('POST', '/auth/signup', {
    email,
    password: PASSWORD,
    displayName: 'Noor',
  });
  for (const address of [recipient.email, email]) {
    const {status, body} = await sender.call(
      'POST',
      '/shares',
      exerciseShare(address),
    );
    expect([status, body]).toEqual([
      202,
      {message: 'If that address has an account, it is in their inbox'},
    ]);
  }
  const {body} = await backend.server.call('POST', '/auth/verify', {
    email,
    code: backend.codeFor(email),
  });
  const {url} = await backend.start();
  expect((await callTo(url, body.accessToken)('GET', '/shares')).body).toEqual({
    shares: [],
  });
  expect(
    await backend.db
      .selectFrom('shares')
      .select('id')
      .where('to_user_id', 'is', null)
      .execute(),
  ).toEqual([]);
});

test('a sender has a daily cap', async () => {
  const sender = await backend.signUp();
  const send = () =>
    sender.call('POST', '/shares', exerciseShare('nobody@example.com'));
  for (let sent = 0; sent < 200; sent++) {
    expect((await send()).status).toBe(202);
  }
  expect((await send()).body.message).toBe(
    'The limit is 200 shares a day. Try again tomorrow.',
  );
});

test('a share at the limits arrives, and one past them is refused by name', async () => {
  const [sender, recipient] = await twoUsers();
  const send = async (body: object) =>
    (await sender.call('POST', '/shares', body)).body.message;
  const laps = (length: number) => {
    const detections = Array.from({length}, (_, seq) => ({
      epoch: 0,
      chipId: 'A1',
      seq,
      transmitterId: 1,
      tMs: seq * 2_000,
    }));
    return workoutShare(
      recipient.email,
      detections,
      aWorkout({detectionCount: length}),
    );
  };
  const legs = (length: number) =>
    exerciseShare(
      recipient.email,
      aPlan({
        segments: Array.from({length}, (_, fromTx) => ({
          fromTx,
          toTx: fromTx + 1,
          distanceM: 10,
        })),
      }),
    );

  expect(await send(laps(LIMITS.detections + 1))).toContain(
    '200,000 detections',
  );
  expect(await send(legs(33))).toContain('32 segments');
  await send(legs(32));
  await send(laps(LIMITS.detections));
  await acceptAll(recipient);
  const {exercises, workouts} = await dataOf(recipient);
  expect(exercises[0].segments).toHaveLength(32);
  expect(workouts[0].detections.length).toBe(200_000);
});
