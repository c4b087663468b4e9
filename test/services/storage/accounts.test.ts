import {createDisk} from '../../../src/services/disk';
import {createDeviceStore} from '../../../src/services/storage';
import {anAthlete} from '../../support/builders';
import {diesDuring, launchStore} from '../../support/launchStore';
import {aTimedWorkout} from '../../support/manyPasses';
import {MemoryDisk} from '../../support/MemoryDisk';
import {settled} from '../../support/settled';

let memory, store;

beforeEach(async () => {
  memory = new MemoryDisk();
  store = await launchStore(memory);
});
afterEach(() => jest.useRealTimers());

async function namesIn(accountId) {
  await store.open(accountId);
  return store.records
    .get()
    .athlete.map(({name, sync}) => `${name}: ${sync.state}`);
}

test('each account sees only its own, and erasing one leaves the others', async () => {
  for (const accountId of [null, 'ana', 'ben']) {
    await store.open(accountId);
    await store.save({athlete: [anAthlete({name: `Of ${accountId}`})]});
  }
  await store.erase('ben');
  expect(memory.contents('account-ben').size).toBe(0);
  expect(store.records.get().athlete).toMatchObject([
    {name: 'Of null', sync: {state: 'local'}},
  ]);
  expect(await namesIn('ana')).toEqual(['Of ana: pending']);
  expect(await namesIn('ben')).toEqual([]);
});

test("the guest's data is in exactly one place, wherever its move is cut short", async () => {
  const {id, edits, detections} = aTimedWorkout(700);
  const athlete = Array.from({length: 600}, () => anAthlete());
  const homes = [];
  for (let killed = true; killed;) {
    memory = new MemoryDisk();
    store = await launchStore(memory);
    await store.save({...edits, athlete});
    killed = await diesDuring(memory, homes.length + 1, () =>
      store.open('ana', {takeGuestData: true}),
    );

    store = await launchStore(memory, 'ana');
    const home = store.records.get().pendingCount === 601 ? 'ana' : null;
    expect(await namesIn(home ? null : 'ana')).toEqual([]);
    expect(await namesIn(home)).toHaveLength(600);
    expect(await store.loadDetections(id)).toEqual(detections);
    homes.push(home);
  }
  expect([...new Set(homes)]).toEqual([null, 'ana']);
});

test("the guest keeps its data until the account's write succeeds", async () => {
  await store.save({athlete: [anAthlete({name: 'Ana'})]});
  jest.useFakeTimers();
  const openStorage = name => ({
    ...memory.mount()(name),
    ...(name === 'account-ana' && {
      setMany: () => Promise.reject(new Error('database or disk is full')),
    }),
  });
  await createDeviceStore(createDisk({openStorage}), Date).open('ana', {
    takeGuestData: true,
  });
  await settled();

  store = await launchStore(memory, 'ana');

  expect(await namesIn('ana')).toEqual(['Ana: pending']);
});

test('a file imported both as a guest and in the account gives one record, or a copy if edited', async () => {
  const [same, edited] = [anAthlete({name: 'Ana'}), anAthlete({name: 'Ben'})];
  await store.save({athlete: [same, {...edited, maxHr: 190}]});
  await store.open('ana');
  await store.save({athlete: [same, edited]});
  await store.open('ana', {takeGuestData: true});
  await settled();
  expect(await namesIn('ana')).toEqual([
    'Ana: pending',
    'Ben: pending',
    'Ben (copy): pending',
  ]);
  expect(await store.guestRecordCount()).toBe(0);
});
