import {createDisk} from '../../../src/services/disk';
import {UnreadableDataError} from '../../../src/services/storage';
import {upgrade} from '../../../src/services/storage/format';
import {anAthlete, aWorkout} from '../../support/builders';
import {diesDuring, launchStore} from '../../support/launchStore';
import {manyPasses} from '../../support/manyPasses';
import {MemoryDisk} from '../../support/MemoryDisk';
import {settled} from '../../support/settled';

let memory, store;

beforeEach(async () => {
  jest.useFakeTimers();
  memory = new MemoryDisk();
  store = await launchStore(memory);
});
afterEach(() => jest.useRealTimers());

const running = aWorkout({endedAt: null});
const append = (count, firstSeq) =>
  store.appendDetections(running.id, manyPasses(count, firstSeq), {
    nextSeq: firstSeq + count,
  });

test('killed at any write of a session, the app has exactly the passes that its cursor counts', async () => {
  let write = 0;
  for (let killed = true; killed;) {
    memory = new MemoryDisk();
    store = await launchStore(memory);
    await store.save({workout: [running]});
    let confirmed = 0;
    killed = await diesDuring(memory, ++write, async () => {
      for (const count of [1, 498, 1, 1, 5_000, 2]) {
        await append(count, confirmed);
        confirmed += count;
      }
    });

    store = await launchStore(memory);
    expect((await store.loadCursor(running.id))?.nextSeq ?? 0).toBe(confirmed);
    await append(3, confirmed);
    await store.save({workout: [{...running, endedAt: 1}]});
    store = await launchStore(memory);
    expect(await store.loadDetections(running.id)).toEqual(
      manyPasses(confirmed + 3),
    );
    expect(await store.loadCursor(running.id)).toBeNull();
  }
  expect(write).toBe(7);
});

test('an import of 3,000 athletes is all or nothing, wherever the app is killed, twice over', async () => {
  const athlete = Array.from({length: 3_000}, () => anAthlete());
  const counts = [];
  for (let killed = true; killed;) {
    memory = new MemoryDisk();
    store = await launchStore(memory);
    killed = await diesDuring(memory, counts.length + 1, () =>
      store.save({athlete}),
    );
    await diesDuring(memory, counts.length + 1, async () =>
      createDisk({openStorage: memory.mount()}).open('guest'),
    );
    counts.push((await launchStore(memory)).records.get().athlete.length);
    expect(
      memory
        .entries()
        .filter(([key, text]) => text && key.startsWith('journal')),
    ).toEqual([]);
  }
  expect(counts).toEqual([0, ...Array(9).fill(3_000)]);
});

test.each(['failing', 'full'])(
  'while writes are %s, the user is told, nothing is lost, and they are retried',
  async writes => {
    await store.save({workout: [running]});
    memory.writes = writes;
    const written = Promise.all([append(600, 0), append(1, 600)]);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(store.health.get().writes).toBe(writes);
    expect(await store.loadDetections(running.id)).toEqual(manyPasses(601));

    memory.writes = 'ok';
    await jest.advanceTimersByTimeAsync(15_000);
    await written;
    expect(store.health.get().writes).toBe('ok');
    store = await launchStore(memory);
    expect(await store.loadDetections(running.id)).toEqual(manyPasses(601));
  },
);

test("Chromium's wordless quota error counts as full", async () => {
  const disk = createDisk({
    openStorage: name => ({
      ...memory.mount()(name),
      setMany: () => Promise.reject(new Error('')),
    }),
  });
  void disk.open('any').write([['key', 'text']]);
  await settled();
  expect(disk.health.get().writes).toBe('full');
});

test('with the screen off and no timers, the next pass retries a failed write', async () => {
  await store.save({workout: [running]});
  memory.writes = 'failing';
  void append(1, 0);
  await settled();
  memory.writes = 'ok';
  await append(1, 1);
  expect(await (await launchStore(memory)).loadDetections(running.id)).toEqual(
    manyPasses(2),
  );
});

test('a burst of passes shares one write', async () => {
  await store.save({workout: [running]});
  memory.traffic.writes = 0;
  await Promise.all(Array.from({length: 50}, (_, seq) => append(1, seq)));
  expect(memory.traffic.writes).toBe(1);
});

describe('what cannot be read', () => {
  const athlete = ['Ana', 'Ben'].map(name => anAthlete({name}));
  const key = new RegExp(athlete[0].id);
  const names = () => store.records.get().athlete.map(({name}) => name);

  beforeEach(() => store.save({athlete}));

  test('is reported, hides nothing else, and is moved aside rather than written over', async () => {
    const remains = memory.corrupt(key);
    store = await launchStore(memory);
    expect([names(), store.health.get().unreadableCount]).toEqual([['Ben'], 1]);

    await store.save({athlete});
    expect(memory.entries().map(([, text]) => text)).toContain(remains);
    expect(store.health.get().unreadableCount).toBe(0);
  });

  test('is back once the device reads it again', async () => {
    memory.failingReads = key;
    store = await launchStore(memory);
    expect([names(), store.health.get().unreadableCount]).toEqual([['Ben'], 1]);
    await expect(
      store.save({athlete: [{...athlete[0], name: 'Other'}]}),
    ).rejects.toThrow(UnreadableDataError);
    await store.save({athlete: [anAthlete({name: 'Cy'})]});

    memory.failingReads = null;
    store = await launchStore(memory);
    expect(names()).toEqual(['Ana', 'Ben', 'Cy']);
  });

  test.each([
    [
      'newerFormat',
      /Update Lapbeam/,
      () => memory.contents('guest').set('format', '{"version":99}'),
    ],
    ['cannotOpen', /cannot open/, () => (memory.failingReads = /./)],
  ])('leaves a whole store untouched: %s', async (refusal, message, spoil) => {
    spoil();
    const before = memory.entries();
    store = await launchStore(memory);
    expect([names(), store.health.get().refusal]).toEqual([[], refusal]);
    await expect(store.save({athlete})).rejects.toThrow(message);
    expect(memory.entries()).toEqual(before);
  });
});

test('each migration runs once, in order', async () => {
  const add = letter => async storage => [
    ['log', ((await storage.readOne('log', String)) ?? '') + letter],
  ];
  for (let launch = 0; launch < 2; launch++) {
    await upgrade(createDisk({openStorage: memory.mount()}).open('guest'), [
      add('a'),
      add('b'),
    ]);
    await settled();
  }
  expect(Object.fromEntries(memory.contents('guest'))).toEqual({
    format: '{"version":3}',
    log: 'ab',
  });
});
