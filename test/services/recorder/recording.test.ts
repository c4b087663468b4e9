import {contentOf, LIMITS} from '../../../domain/model';
import {BATCH_SIZE} from '../../../domain/packing';
import {workoutSchema} from '../../../domain/validation';
import {whyNoTime} from '../../../src/services/recorder';
import {receiverCursorKey} from '../../../src/services/storage/keys';
import {aPlan, rosterOf} from '../../support/builders';
import {settle} from '../../support/trackside';
import {kofi, launch, mara, PLAN, startSession} from './session';

const laps = (count: number, from = 0) =>
  Array.from({length: count}, (_, lap) => ({
    chipId: 'A1',
    transmitterId: 1,
    tMs: (from + lap) * 2000,
  }));

test('a workout is stored from Start, with copies of its exercise and roster, and the local time', async () => {
  const app = await launch();
  await app.receiver.connect();
  app.clock.nowMs = new Date(2027, 3, 22, 23, 55).getTime();
  app.recorder.start(PLAN);
  expect(app.live().standings).toHaveLength(2);
  await settle();

  const {workout} = (await launch(app)).live();
  expect(workout.exercise).toEqual(aPlan());
  expect(workout).toMatchObject({
    teamName: 'Sprint squad',
    roster: rosterOf([mara, kofi]),
    localDate: '2027-04-22',
    localTime: '23:55',
    endedAt: null,
  });
});

test('Start says why it cannot', async () => {
  const {recorder, receiver} = await launch();
  expect(() => recorder.start(PLAN)).toThrow('Connect a receiver first');
  await receiver.connect();
  expect(() => recorder.start({...PLAN, athletes: []})).toThrow(
    'Choose 1 to 100',
  );
  expect(() =>
    recorder.start({...PLAN, athletes: [mara, {...kofi, chipId: 'A1'}]}),
  ).toThrow('Mara Velden and Kofi Brandel both have chip A1');
  recorder.start(PLAN);
  expect(() => recorder.start(PLAN)).toThrow('already running');
});

test('Stop saves a workout that the server would accept, and later passes are not in it', async () => {
  const app = await startSession();
  app.play('A1', '1@0 1@12340 1@24900');
  app.recorder.stop();
  expect(app.live()).toBeNull();
  app.play('A1', '1@36000');
  await settle();

  const later = await launch(app);
  expect(later.live()).toBeNull();
  expect(workoutSchema.validateSync(contentOf(later.saved()))).toMatchObject({
    detectionCount: 3,
    summary: [
      {
        athleteId: mara.id,
        lapCount: 2,
        bestMs: 12_340,
        slowestMs: 12_560,
        averageMs: 12_450,
      },
    ],
  });
});

test('a pass replaces only what it changes', async () => {
  const {play, live, recorder} = await startSession();
  play('A1', '1@0 1@12000');
  play('B2', '1@0 1@13000');
  play('X9', '1@0');
  const [before, marasLaps, kofisLaps] = [
    live(),
    recorder.lapsOf(mara.id),
    recorder.lapsOf(kofi.id),
  ];
  play('B2', '1@27000');
  expect(live().standings[0]).toBe(before.standings[0]);
  expect(live().standings[1].lapCount).toBe(2);
  for (const part of ['workout', 'unknownChips', 'latestFinisherIds']) {
    expect(live()[part]).toBe(before[part]);
  }
  expect(recorder.lapsOf(mara.id)).toBe(marasLaps);
  expect([kofisLaps.length, recorder.lapsOf(kofi.id).length]).toEqual([1, 2]);
});

test('the latest finishers keep their order across a launch', async () => {
  const app = await startSession();
  app.play('A1', '1@0 1@12000');
  app.play('B2', '1@0 1@13000');
  expect(app.live().latestFinisherIds).toEqual([kofi.id, mara.id]);
  app.play('A1', '1@25000');
  await settle();
  expect((await launch(app)).live().latestFinisherIds).toEqual([
    mara.id,
    kofi.id,
  ]);
});

test('Live says why the latest pass gave no time, and stores it all the same', async () => {
  const {play, live} = await startSession();
  play('A1', '7@0');
  expect(whyNoTime(live().ignoredPass)).toBe(
    'Transmitter 7 is not on this course',
  );
  play('A1', '1@1000 1@1400');
  expect(whyNoTime(live().ignoredPass)).toBe(
    'Mara Velden passed transmitter 1 twice within a second',
  );
  play('A1', '1@13000');
  expect(live()).toMatchObject({ignoredPass: null, detectionCount: 4});
});

test('a finish that is only caught up with is not fresh', async () => {
  const {play, receiver, recorder} = await startSession();
  const heard = [];
  recorder.onFinish(({athlete, lap, fresh}) =>
    heard.push([athlete.name, lap.lapMs, fresh]),
  );
  play('A1', '1@0 1@12000');
  receiver.dropLink();
  play('A1', '1@25000');
  receiver.setClock(35_000);
  receiver.restoreLink();
  expect(heard).toEqual([
    [mara.name, 12_000, true],
    [mara.name, 13_000, false],
  ]);
});

test('a detection writes no more late in a session than early, and leaves the records alone', async () => {
  const {receiver, disk, store} = await startSession();
  const records = store.records.get();
  const writtenFor = async (from: number) => {
    await settle();
    const before = disk.traffic.writtenLength;
    receiver.play(laps(1, from));
    await settle();
    return disk.traffic.writtenLength - before;
  };
  const early = await writtenFor(0);
  receiver.play(laps(20 * BATCH_SIZE - 1, 1));
  expect(await writtenFor(20 * BATCH_SIZE)).toBeLessThan(early * 1.5);
  expect(store.records.get()).toBe(records);
});

test('a workout takes 200,000 detections, then says that it is full', async () => {
  const {receiver, recorder, live, saved} = await startSession();
  receiver.play(laps(LIMITS.detections - 1));
  expect(live().isFull).toBe(false);
  receiver.play(laps(5, LIMITS.detections));
  expect(live().isFull).toBe(true);
  recorder.stop();
  expect(saved().detectionCount).toBe(LIMITS.detections);
});

test('deleting the running workout ends the session', async () => {
  const {store, id, live, play, recorder} = await startSession();
  await store.remove('workout', id);
  play('A1', '1@0');
  expect(live()).toBeNull();
  recorder.start(PLAN);
  expect(live().detectionCount).toBe(0);
});

test('a session stays with its account, and goes on when that is opened again', async () => {
  const {store, play, recorder} = await startSession();
  play('A1', '1@0 1@12000');
  await store.open('coach');
  expect(recorder.live.get()).toBeNull();
  await store.open(null);
  await settle();
  play('A1', '1@25000');
  expect(recorder.stop()).toMatchObject({
    detectionCount: 3,
    summary: [{lapCount: 2}],
  });
});

test('with its cursor damaged, a session goes on, and no lap spans the gap', async () => {
  const app = await startSession();
  app.play('A1', '1@0 1@12000');
  await settle();
  app.disk.corrupt(new RegExp(`^${receiverCursorKey(app.id)}$`));
  const {play, recorder} = await launch(app);
  play('A1', '1@60000 1@73000');
  expect(recorder.lapsOf(mara.id).map(({lapMs}) => lapMs)).toEqual([
    12_000, 13_000,
  ]);
});
