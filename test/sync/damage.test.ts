import {missingPassesNote} from '../../domain/format';
import {packBatches, unpackBatches} from '../../domain/packing';
import {takeSnapshot} from '../../domain/sharing';
import {Timing} from '../../domain/timing';
import {addCorrection} from '../../src/services/recorder';
import {amendWorkout} from '../../src/services/recorder/amendWorkout';
import {backendForTests} from '../support/backend';
import {aTimedWorkout} from '../support/manyPasses';
import {devicesOfOneCoach, syncInTurn} from '../support/syncDevice';

const backend = backendForTests();
const SECOND_BATCH = /^batch.*\/1$/;
const exclusion = {
  kind: 'excludeLap',
  pass: {epoch: 0, chipId: 'A1', seq: 1_104},
};
let phone, tablet;

beforeEach(async () => {
  [phone, tablet] = await devicesOfOneCoach(backend);
});

const lapsIn = (workout, detections) =>
  new Timing(workout, detections)
    .lapsOf(workout.roster[0].athleteId)
    .map(({lapMs, restMs, excluded}) => [lapMs, restMs, excluded].join());

const lapsBesideTheHole = ({workout, detections}) => [
  ...lapsIn(workout, detections.slice(0, 500)),
  ...lapsIn(workout, detections.slice(1_000)),
];

test.each([1_200, 10_001])(
  "with a batch damaged, a guest's workout of %i passes opens, moves and syncs, and no lap spans the hole",
  async count => {
    const whole = aTimedWorkout(count, {corrections: [exclusion]});
    await phone.store.open(null);
    await phone.store.save(whole.edits);
    const remains = phone.disk.corrupt(SECOND_BATCH);
    const asGuest = await phone.store.loadDetections(whole.id);
    expect(lapsIn(whole.workout, asGuest)).toEqual(lapsBesideTheHole(whole));
    expect(missingPassesNote(whole.workout, asGuest)).toContain('500 passes');

    await phone.store.open(phone.user.id, {takeGuestData: true});
    await syncInTurn(phone, tablet);
    expect(await tablet.store.loadDetections(whole.id)).toEqual(asGuest);
    expect(phone.disk.entries().flat()).toContain(remains);
  },
);

test('a share of a damaged workout has the same laps and corrections', async () => {
  const whole = aTimedWorkout(1_200, {corrections: [exclusion]});
  await phone.store.save(whole.edits);
  phone.disk.corrupt(SECOND_BATCH);
  const {workout, detections} = takeSnapshot(
    {...whole, detections: await phone.store.loadDetections(whole.id)},
    {withHeartRate: false},
  );
  expect(lapsIn(workout, unpackBatches(packBatches(detections)))).toEqual(
    lapsBesideTheHole(whole),
  );
});

test('passes that the device only failed to read are not given up', async () => {
  const {id, edits, detections} = aTimedWorkout(1_200);
  await phone.store.save(edits);
  await phone.store.save(aTimedWorkout(3).edits);
  phone.disk.failingReads = SECOND_BATCH;
  expect(await phone.store.loadDetections(id)).toHaveLength(700);
  await syncInTurn(phone, tablet);
  expect(tablet.records.workout).toHaveLength(1);

  phone.disk.failingReads = null;
  await phone.sync.markSeen('workout', id);
  await syncInTurn(phone, tablet);
  expect(await tablet.store.loadDetections(id)).toEqual(detections);
});

test.each(['garbled', ''])(
  'no summary is derived from a part of the passes while a sync can bring the rest (%j)',
  async text => {
    const {id, edits} = aTimedWorkout(1_200);
    await phone.store.save(edits);
    await phone.sync.run();
    phone.disk.contents(`account-${phone.user.id}`).set(`batch/${id}/1`, text);
    const correct = () =>
      amendWorkout(phone.store, id, addCorrection(exclusion));
    await expect(correct()).rejects.toThrow(/sync/);
    await phone.sync.run();
    await correct();
    expect(phone.find('workout', id).summary[0].lapCount).toBe(398);
  },
);

test('one changed character is damage, and never a wrong time', async () => {
  const {id, edits} = aTimedWorkout(9);
  await phone.store.save(edits);
  const stored = phone.disk.contents(`account-${phone.user.id}`);
  const signs = [...stored.get(`batch/${id}/0`)];
  for (const [at, sign] of signs.entries()) {
    stored.set(
      `batch/${id}/0`,
      signs.with(at, sign === 'C' ? 'E' : 'C').join(''),
    );
    expect(await phone.store.loadDetections(id)).toEqual([]);
  }
});
