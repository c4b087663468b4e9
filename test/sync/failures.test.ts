import {ERROR_STATUS} from '../../domain/api';
import {LIMITS} from '../../domain/model';
import {backendForTests} from '../support/backend';
import {anAthlete, anExercise, course} from '../support/builders';
import {diesDuring} from '../support/launchStore';
import {aTimedWorkout} from '../support/manyPasses';
import {devicesOfOneCoach, syncInTurn} from '../support/syncDevice';

const backend = backendForTests();
let phone, tablet;

beforeEach(async () => {
  [phone, tablet] = await devicesOfOneCoach(backend);
});

const answer = (status, code) => async () =>
  new Response(JSON.stringify({code, message: 'Not now.'}), {status});

test('a record past a limit is refused alone, with the limit named and its data kept', async () => {
  const segments = count =>
    course(Array.from({length: count + 1}, (_, n) => n).join('→'));
  const longest = anExercise({segments: segments(LIMITS.segments)});
  const tooLong = anExercise({segments: segments(LIMITS.segments + 1)});
  const {id, edits} = aTimedWorkout(LIMITS.detections + 1);
  await phone.store.save({...edits, exercise: [longest, tooLong]});
  await syncInTurn(phone, tablet);

  expect(tablet.all()).toMatchObject([{record: longest}]);
  expect(phone.find('exercise', tooLong.id)).toMatchObject({
    ...tooLong,
    sync: {
      state: 'conflict',
      conflict: {
        reason: 'refused',
        message: 'A course has at most 32 segments',
      },
    },
  });
  expect(phone.find('workout', id).sync.conflict.message).toBe(
    'A workout has at most 200,000 detections',
  );
  expect((await phone.store.loadDetections(id)).length).toBe(200_001);

  await phone.edit('exercise', tooLong.id, {segments: segments(2)});
  await syncInTurn(phone, tablet);
  expect(tablet.records.exercise).toHaveLength(2);
});

test('a request that is refused whole costs only the record at fault, which can be tried again', async () => {
  const athlete = ['Ana', 'Bad', 'Cy'].map(name =>
    anAthlete({name, chipId: null}),
  );
  await phone.store.save({athlete});
  phone.intercept = send =>
    phone.requests.at(-1).body.includes('Bad')
      ? answer(413, 'tooLarge')()
      : send();
  await phone.sync.run();
  expect(phone.records.athlete.map(({sync}) => sync.state)).toEqual([
    'synced',
    'conflict',
    'synced',
  ]);

  phone.intercept = send => send();
  await phone.sync.markSeen('athlete', athlete[1].id);
  await syncInTurn(phone, tablet);
  expect(tablet.records.athlete).toHaveLength(3);
});

test.each([
  ...['unauthorized', 'notFound', 'tooMany', 'internal', 'unavailable'].map(
    code => [ERROR_STATUS[code], code],
  ),
  [408, 'unreachable'],
  [400, 'unreachable'],
])(
  'a %i (%s) is no refusal: the record stays pending',
  async (status, code) => {
    await phone.store.save({athlete: [anAthlete()]});
    phone.intercept = answer(status, code);
    await expect(phone.sync.run()).rejects.toMatchObject({code});
    expect(phone.records.pendingCount).toBe(1);
    expect(phone.sync.status.get()).toMatchObject({
      running: false,
      lastSyncAt: null,
      failure: {code},
    });

    phone.intercept = send => send();
    await phone.sync.run();
    expect(phone.sync.status.get()).toEqual({
      running: false,
      progress: null,
      lastSyncAt: expect.any(Number),
      failure: null,
    });
  },
);

test('a full device stops the sync with a message, and loses nothing', async () => {
  await tablet.store.save({athlete: [anAthlete()]});
  await tablet.sync.run();
  phone.disk.writes = 'full';
  await expect(phone.sync.run()).rejects.toMatchObject({code: 'storage'});
  expect(phone.sync.status.get().failure.message).toMatch(/Free some space/);

  phone.disk.writes = 'ok';
  await phone.sync.run();
  expect((await phone.launch()).records.athlete).toHaveLength(1);
});

test('an edit is not pushed until the device has stored it', async () => {
  phone.disk.writes = 'full';
  const saved = phone.store.save({athlete: [anAthlete()]});

  await expect(phone.sync.run()).rejects.toMatchObject({code: 'storage'});
  phone.disk.writes = 'ok';
  await saved;

  expect(phone.requests).toEqual([]);
});

test('syncs run one at a time, and calls during one share the next', async () => {
  let later;
  phone.once(/pull/, async send => {
    later = [phone.sync.run(), phone.sync.run(), phone.sync.run()];
    const reply = await send();
    phone.requests.push({line: 'answered'});
    return reply;
  });
  await phone.sync.run();
  await Promise.all(later);
  expect(phone.requests.map(({line}) => line.split(' ')[0])).toEqual([
    'GET',
    'answered',
    'GET',
  ]);
});

test('killed at any storage write of a sync, a device ends as if it had not been', async () => {
  const [both, gone, mine, theirs] = ['Both', 'Gone', 'Mine', 'Theirs'].map(
    title => aTimedWorkout(510, {title}),
  );
  let write = 0;
  for (let killed = true; killed;) {
    [phone, tablet] = await devicesOfOneCoach(backend);
    await phone.store.save(both.edits);
    await phone.store.save(gone.edits);
    await syncInTurn(phone, tablet);
    await tablet.edit('workout', both.id, {note: 'Windy'});
    await tablet.store.remove('workout', gone.id);
    await tablet.store.save(theirs.edits);
    await tablet.sync.run();
    await phone.edit('workout', both.id, {note: 'Wet'});
    await phone.store.save(mine.edits);

    killed = await diesDuring(phone.disk, ++write, phone.sync.run);
    await syncInTurn(await phone.launch(), tablet);

    for (const {records, store} of [phone, tablet]) {
      expect(
        records.workout.map(({title, note}) => `${title}: ${note}`).sort(),
      ).toEqual(['Both (copy): Wet', 'Both: Windy', 'Mine: ', 'Theirs: ']);
      for (const {id} of records.workout) {
        expect(await store.loadDetections(id)).toEqual(both.detections);
      }
    }
  }
  expect(write).toBeGreaterThan(3);
});
