import {backendForTests} from '../support/backend';
import {anAthlete, anExercise, aTeam, aWorkout} from '../support/builders';
import {aTimedWorkout, manyPasses} from '../support/manyPasses';
import {devicesOfOneCoach, syncInTurn} from '../support/syncDevice';

const backend = backendForTests();
const YEAR_MS = 365 * 86_400_000;

test('a workout recorded offline goes from pending to synced, and reaches a second device', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const athlete = anAthlete();
  const {id, edits, detections} = aTimedWorkout(1_200);
  phone.network.online.set(false);
  await phone.store.save({
    ...edits,
    athlete: [athlete],
    team: [aTeam([athlete])],
    exercise: [anExercise()],
  });

  await expect(phone.sync.run()).rejects.toMatchObject({code: 'offline'});
  expect(phone.records.pendingCount).toBe(4);

  phone.network.online.set(true);
  await syncInTurn(phone, tablet);
  expect(phone.records.pendingCount).toBe(0);
  expect(phone.find('workout', id).sync.state).toBe('synced');
  expect(tablet.records).toEqual(phone.records);
  await tablet.launch();
  expect(await tablet.store.loadDetections(id)).toEqual(detections);
});

test('a running workout stays local until Stop', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const {id, ...running} = aWorkout({endedAt: null});
  await phone.store.save({workout: [{id, ...running}]});
  await phone.store.appendDetections(id, manyPasses(5), {nextSeq: 5});
  await syncInTurn(phone, tablet);
  expect(phone.find('workout', id).sync.state).toBe('local');
  expect(tablet.records.workout).toEqual([]);

  await phone.edit('workout', id, {endedAt: running.startedAt + 1});
  await syncInTurn(phone, tablet);
  expect(await tablet.store.loadDetections(id)).toEqual(manyPasses(5));
});

test.each([4, -26])(
  'a phone whose clock is %i years out wins nothing and loses nothing',
  async years => {
    const [wrong, right] = await devicesOfOneCoach(backend);
    wrong.clockErrorMs = years * YEAR_MS;
    const {id} = await addAthlete(right);
    await syncInTurn(right, wrong);

    for (const [turn, device] of [wrong, right, wrong].entries()) {
      const before = right.find('athlete', id).sync.updatedAt;
      await device.edit('athlete', id, {name: `Turn ${turn}`});
      await syncInTurn(device, wrong, right);
      expect(right.records.athlete).toEqual(wrong.records.athlete);
      const [{name, sync}, ...others] = right.records.athlete;
      expect([name, sync.state, others]).toEqual([
        `Turn ${turn}`,
        'synced',
        [],
      ]);
      expect(sync.updatedAt).toBeGreaterThan(before);
      expect(sync.updatedAt).toBeLessThanOrEqual(Date.now());
    }
  },
);

test('a deletion is purged once confirmed, and leaves a tombstone for a device that was off', async () => {
  const [phone, inDrawer] = await devicesOfOneCoach(backend);
  const {id, edits} = aTimedWorkout(700);
  const traces = device =>
    device.disk.entries().filter(entry => entry.join().includes(id));
  await phone.store.save(edits);
  await syncInTurn(phone, inDrawer);

  await phone.store.remove('workout', id);
  expect(phone.records).toMatchObject({workout: [], pendingCount: 1});
  expect(traces(phone)).not.toEqual([]);
  await phone.sync.run();
  expect(traces(phone)).toEqual([]);

  const {db} = backend;
  expect(
    await db
      .selectFrom('records')
      .select(['data', 'revision'])
      .where('id', '=', id)
      .execute(),
  ).toEqual([{data: null, revision: expect.any(Number)}]);
  expect(
    await db
      .selectFrom('detection_batches')
      .selectAll()
      .where('workout_id', '=', id)
      .execute(),
  ).toEqual([]);
  await inDrawer.sync.run();
  expect(traces(inDrawer)).toEqual([]);
});

test('a workout that is imported again after its deletion comes back, as no copy', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const {id, edits, detections} = aTimedWorkout(20);
  await phone.store.save(edits);
  await phone.sync.run();
  await phone.store.remove('workout', id);
  await syncInTurn(phone, tablet);
  await phone.store.save(edits);
  await syncInTurn(phone, tablet);
  expect(tablet.records.workout).toMatchObject([{id, title: 'Speed day'}]);
  expect(await tablet.store.loadDetections(id)).toEqual(detections);
});

test('a team still syncs and opens after one of its athletes is deleted elsewhere', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const [gone, kept] = [await addAthlete(phone), await addAthlete(phone, 'B2')];
  const team = aTeam([gone, kept]);
  await phone.store.save({team: [team]});
  await syncInTurn(phone, tablet);

  await tablet.store.remove('athlete', gone.id);
  await phone.edit('team', team.id, {name: 'Relay'});
  await syncInTurn(tablet, phone, tablet);
  expect(tablet.records.team).toEqual(phone.records.team);
  expect(phone.records.team).toMatchObject([
    {name: 'Relay', athleteIds: [kept.id], sync: {state: 'synced'}},
  ]);
});

test("the store announces the user's edits, and not what a sync brings", async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const onEdited = jest.fn();
  tablet.store.onEdited(onEdited);
  const {id} = await addAthlete(phone);
  await syncInTurn(phone, tablet);
  expect(onEdited).not.toHaveBeenCalled();
  await tablet.edit('athlete', id, {maxHr: 190});
  await tablet.store.remove('athlete', id);
  expect(onEdited).toHaveBeenCalledTimes(2);
});

describe('chips', () => {
  test('given to two athletes on two devices, one stays with the first, and the second says why', async () => {
    const [phone, tablet] = await devicesOfOneCoach(backend);
    const first = await addAthlete(phone, 'A1');
    const second = await addAthlete(tablet, ' a1 ');
    await syncInTurn(phone, tablet, phone);
    expect(tablet.find('athlete', second.id)).toMatchObject({
      chipId: null,
      sync: {state: 'conflict', conflict: {reason: 'chipTaken'}},
    });
    expect(tablet.find('athlete', first.id).chipId).toBe('A1');
    expect(phone.find('athlete', second.id).chipId).toBeNull();
  });

  test('pass round a whole club in one push', async () => {
    const [phone, tablet] = await devicesOfOneCoach(backend);
    const club = Array.from({length: 600}, (_, n) =>
      anAthlete({name: `Runner ${n}`, chipId: `C${n}`}),
    );
    await phone.store.save({athlete: club});
    await phone.sync.run();
    const swapped = club.map((athlete, n) => ({
      ...athlete,
      chipId: `C${599 - n}`,
    }));
    await phone.store.save({athlete: swapped});
    await syncInTurn(phone, tablet);
    expect(tablet.records.athlete).toMatchObject(swapped);
  });
});

async function addAthlete(device, chipId = 'A1') {
  const athlete = anAthlete({chipId});
  await device.store.save({athlete: [athlete]});
  return athlete;
}
