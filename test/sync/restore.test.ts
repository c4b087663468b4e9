import {backendForTests} from '../support/backend';
import {anAthlete} from '../support/builders';
import {dumpTables, loadTables} from '../support/dump';
import {aTimedWorkout} from '../support/manyPasses';
import {
  devicesOfOneCoach,
  loseRequest,
  syncInTurn,
} from '../support/syncDevice';

const backend = backendForTests();
const named = name => anAthlete({name, chipId: null});
const old = named('Old');
let phone, tablet, newDevice, restore;

beforeEach(async () => {
  [phone, tablet, newDevice] = await devicesOfOneCoach(backend, 3);
  await phone.store.save({athlete: [old]});
  await syncInTurn(phone, tablet);
  const backup = await dumpTables(backend.db);
  restore = () => loadTables(backend.db, backup);
});

async function expectEverywhere(names) {
  await syncInTurn(tablet, phone, tablet, newDevice);
  for (const {records} of [phone, tablet, newDevice]) {
    expect(records.athlete.map(({name}) => name)).toEqual(names);
    expect(records.pendingCount).toBe(0);
  }
}

test('one sync gives a restored server all that it lost, without a copy', async () => {
  const {id, edits, detections} = aTimedWorkout(600);
  await phone.store.save(edits);
  await phone.edit('athlete', old.id, {name: 'Renamed'});
  await phone.sync.run();
  await restore();
  await phone.sync.run();
  expect(phone.records.pendingCount).toBe(0);
  await expectEverywhere(['Renamed']);
  expect(await newDevice.store.loadDetections(id)).toEqual(detections);
});

test('a device notices a restore however much another has pushed since', async () => {
  await phone.store.save({athlete: [named('Lost')]});
  await phone.sync.run();
  await restore();
  await tablet.store.save({athlete: ['A', 'B', 'C'].map(named)});
  await phone.store.save({athlete: [named('Pending')]});
  await expectEverywhere(['A', 'B', 'C', 'Lost', 'Old', 'Pending']);
});

test('so does one whose last sync broke off after its push', async () => {
  await phone.store.save({athlete: [named('Backed up')]});
  await phone.sync.run();
  const backup = await dumpTables(backend.db);
  await tablet.store.save({athlete: [named('Lost')]});
  tablet.once(/pull/, loseRequest);
  await expect(tablet.sync.run()).rejects.toThrow();
  await loadTables(backend.db, backup);
  await expectEverywhere(['Backed up', 'Lost', 'Old']);
});

test('two devices that both send a lost edit make no copy', async () => {
  await phone.edit('athlete', old.id, {name: 'Renamed'});
  await syncInTurn(phone, tablet);
  await restore();
  await expectEverywhere(['Renamed']);
});

test('a lost edit that meets one made since the restore is kept as a copy', async () => {
  await phone.edit('athlete', old.id, {name: 'Before'});
  await phone.sync.run();
  await restore();
  await tablet.edit('athlete', old.id, {name: 'After'});
  await expectEverywhere(['After', 'Before (copy)']);
});

test('a record whose deletion was lost is back on every device', async () => {
  await phone.store.remove('athlete', old.id);
  await syncInTurn(phone, tablet);
  await restore();
  await expectEverywhere(['Old']);
});
