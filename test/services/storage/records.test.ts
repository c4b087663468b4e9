import {createDisk} from '../../../src/services/disk';
import {createDeviceStore} from '../../../src/services/storage';
import {anAthlete, anExercise, aTeam, aWorkout} from '../../support/builders';
import {launchStore} from '../../support/launchStore';
import {aTimedWorkout, manyPasses} from '../../support/manyPasses';
import {MemoryDisk} from '../../support/MemoryDisk';
import {settled} from '../../support/settled';

let memory, store;

beforeEach(async () => {
  memory = new MemoryDisk();
  store = await launchStore(memory, 'coach');
});

const history = count =>
  Array.from({length: count}, (_, day) =>
    aWorkout({startedAt: day * 86_400_000}),
  );

test('records are listed as a person would sort them, also after edits and a restart', async () => {
  const exercise = ['Zig-zag', '100 m', 'Élan', 'drills', '30 m'].map(name =>
    anExercise({name}),
  );
  await store.save({exercise});
  await store.save({
    exercise: [{...exercise[0], name: 'Agility'}, anExercise({name: 'Flys'})],
  });
  const names = ['30 m', '100 m', 'Agility', 'drills', 'Élan', 'Flys'];
  expect(store.records.get().exercise.map(({name}) => name)).toEqual(names);
  expect((await launchStore(memory, 'coach')).records.get()).toEqual(
    store.records.get(),
  );
});

test('a change shows at once, and leaves the other lists as they were', async () => {
  const athlete = anAthlete();
  await store.save({athlete: [athlete], team: [aTeam([athlete])]});
  const before = store.records.get();
  const saving = store.save({workout: [aWorkout()]});
  expect(store.records.get().workout).toHaveLength(1);
  expect(store.records.get().team).toBe(before.team);
  expect(store.records.get().athlete).toBe(before.athlete);
  await saving;
});

test('saving a record as it is changes nothing', async () => {
  await store.save({exercise: [anExercise()]});
  const before = store.records.get();
  await store.save({exercise: JSON.parse(JSON.stringify(before.exercise))});
  expect(store.records.get()).toBe(before);
});

test('a deleted athlete leaves their teams', async () => {
  const athlete = [anAthlete(), anAthlete({chipId: 'B2'})];
  await store.save({athlete, team: [aTeam(athlete)]});
  await store.remove('athlete', athlete[0].id);
  expect(store.records.get().team[0].athleteIds).toEqual([athlete[1].id]);
});

test.each([null, 'coach'])(
  'a workout that was never pushed is purged at once (account: %s)',
  async account => {
    const {id, edits} = aTimedWorkout(600);
    await store.open(account);
    await store.save(edits);
    await store.remove('workout', id);
    expect(memory.entries().join()).not.toContain(id);
  },
);

test('a save with a detection that cannot be stored saves nothing', async () => {
  const {edits, detections} = aTimedWorkout(20);
  detections[15].tMs = -1;
  await expect(store.save({...edits, athlete: [anAthlete()]})).rejects.toThrow(
    /time/,
  );
  expect(store.records.get()).toMatchObject({athlete: [], workout: []});
});

test('storing a detection costs the same after 1,000 workouts as after none', async () => {
  const costs = [];
  for (const count of [0, 1_000]) {
    const running = aWorkout({endedAt: null});
    await store.save({workout: [running, ...history(count)]});
    Object.assign(memory.traffic, {writes: 0, writtenLength: 0, keysRead: 0});
    const shown = store.records.get();
    await store.appendDetections(running.id, manyPasses(1), {nextSeq: 1});
    costs.push({...memory.traffic});
    expect(store.records.get()).toBe(shown);
  }
  expect(costs[1]).toEqual({...costs[0], writes: 1, keysRead: 0});
});

test('a launch shows the newest and the running workout after a few reads, and then the rest', async () => {
  const workouts = history(3_000);
  const running = aWorkout({startedAt: -1, endedAt: null});
  await store.save({workout: [...workouts, running], athlete: [anAthlete()]});

  memory.kill();
  memory.traffic.keysRead = 0;
  const launched = createDeviceStore(
    createDisk({openStorage: memory.mount()}),
    Date,
  );
  const shown = [];
  launched.records.subscribe(records =>
    shown.push({...records, ...memory.traffic}),
  );
  await launched.open('coach');
  await launched.ledgerOf('coach');
  await settled();

  expect(
    shown.map(({loaded, workout, athlete}) => [
      loaded,
      workout.length,
      athlete.length,
    ]),
  ).toEqual([
    ['recent', 21, 1],
    ['all', 3_001, 1],
  ]);
  expect(shown[0].keysRead).toBeLessThan(50);
  expect(shown[1].workout.map(({id}) => id)).toEqual(
    [running, ...workouts].reverse().map(({id}) => id),
  );
});
