import {missingPassesNote} from '../../../domain/format';
import {Timing} from '../../../domain/timing';
import {createTrackside, settle} from '../../support/trackside';
import {launch, mara, startSession} from './session';

const FIRST_BATCH = /^batch.*\/0$/;
const timesOf = laps => laps.map(({lapMs}) => lapMs);
const createLapScript = (passCount: number) =>
  Array.from({length: passCount}, (_, lap) => `1@${lap * 10_000}`).join(' ');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function stopped({recorder, store, disk}) {
  recorder.stop();
  await settle();
  disk.failingReads = null;
  const [workout] = store.records.get().workout;
  const detections = await store.loadDetections(workout.id);
  return {
    lapsMs: timesOf(new Timing(workout, detections).lapsOf(mara.id)),
    note: missingPassesNote(workout, detections),
  };
}

test('a session whose latest passes are damaged fetches them from the receiver again', async () => {
  const track = createTrackside();
  track.hear('1@0');
  await track.startSession();
  track.hear('1@5000 1@17000 1@30000');
  await settle();
  const remains = track.disk.corrupt(FIRST_BATCH);
  await track.relaunch();
  await track.wait(3);
  track.hear('1@44000');
  await settle();
  await track.relaunch();
  expect(track.lapsMs()).toEqual([12_000, 13_000, 14_000]);
  expect(track.disk.entries().flat()).toContain(remains);
});

test('stopped before they are back, it says how many are missing', async () => {
  const app = await startSession();
  app.play('A1', '1@0 1@12000');
  await settle();
  app.disk.corrupt(FIRST_BATCH);
  expect((await stopped(await launch(app))).note).toContain('2 passes');
});

test('if the receiver has restarted meanwhile, the workout says that passes are missing', async () => {
  const app = await startSession();
  app.play('A1', '1@0 1@12000');
  await settle();
  app.disk.corrupt(FIRST_BATCH);
  const later = await launch(app);
  later.receiver.losePasses(0);
  later.play('A1', '1@0 1@13000');
  expect(await stopped(later)).toEqual({
    lapsMs: [13_000],
    note: expect.stringContaining('missing'),
  });
});

test('with earlier passes damaged, a session goes on with the lap under way', async () => {
  const app = await startSession();
  app.play('A1', createLapScript(502));
  await settle();
  app.disk.corrupt(FIRST_BATCH);
  const later = await launch(app);
  later.play('A1', '1@5023000');
  expect(later.live().unreadPasses).toBe(500);
  expect(timesOf(later.recorder.lapsOf(mara.id))).toEqual([10_000, 13_000]);
  expect((await stopped(later)).lapsMs).toEqual([10_000, 13_000]);
});

test.each([
  ['first', 0, 502],
  ['middle', 1, 501],
  ['last', 2, 1_002],
])(
  'a session whose %s batch is empty resumes with only correct laps',
  async (_position, batchIndex, expectedLapCount) => {
    const track = createTrackside();
    const {id} = await track.startSession();
    track.hear(createLapScript(1_002));
    await settle();
    track.disk.contents('guest').set(`batch/${id}/${batchIndex}`, '');

    await track.relaunch();
    await track.wait(3);
    track.hear('1@10020000');
    await settle();

    expect(new Set(track.lapsMs())).toEqual(new Set([10_000]));
    expect(track.lapsMs()).toHaveLength(expectedLapCount);
  },
);

test('a session whose cursor is damaged times no lap across the relaunch', async () => {
  const track = createTrackside();
  await track.startSession();
  track.hear('1@0 1@12000');
  await settle();
  track.disk.corrupt(/^receiverCursor/);

  await track.relaunch(() => track.hear('1@25000'));
  await track.wait(3);
  track.hear('1@39000 1@54000');
  await settle();

  expect(track.lapsMs()).toEqual([12_000, 15_000]);
});

test('a cursor that was unreadable for one launch duplicates no lap', async () => {
  const track = createTrackside();
  await track.startSession();
  track.hear('1@0 1@12000');
  await settle();
  track.disk.failingReads = /^receiverCursor/;
  await track.relaunch();
  await track.wait(3);
  track.hear('1@39000 1@54000');
  await settle();

  track.disk.failingReads = null;
  await track.relaunch();
  await track.wait(3);

  expect(track.lapsMs()).toEqual([12_000, 15_000]);
});

test('a session goes on past passes that the device would not read, and has them once it does', async () => {
  const app = await startSession();
  app.play('A1', '1@0 1@12000');
  await settle();
  app.disk.failingReads = FIRST_BATCH;
  const later = await launch(app);
  later.play('A1', '1@60000 1@73000');
  expect(await stopped(later)).toEqual({lapsMs: [12_000, 13_000], note: null});
});
