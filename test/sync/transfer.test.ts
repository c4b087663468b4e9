import {gzipSync} from 'node:zlib';
import {sampleSeason} from '../../dev/samples/season';
import {LIMITS} from '../../domain/model';
import {detectionId} from '../../domain/packing';
import {backendForTests} from '../support/backend';
import {anAthlete} from '../support/builders';
import {aTimedWorkout} from '../support/manyPasses';
import {
  devicesOfOneCoach,
  loseRequest,
  syncInTurn,
} from '../support/syncDevice';

const backend = backendForTests();

const athletes = count =>
  Array.from({length: count}, () => anAthlete({chipId: null}));
const countOf = (device, pattern) =>
  device.requests.filter(({line}) => pattern.test(line)).length;

/** Every record that the device pulls from now on. */
function pulledBy(device) {
  const records = [];
  device.intercept = async send => {
    const reply = await send();
    records.push(...((await reply.clone().json()).records ?? []));
    return reply;
  };
  return records;
}

test('the largest workout resumes in both directions, and shows nowhere until it is whole', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const {id, edits, detections} = aTimedWorkout(LIMITS.detections);
  await phone.store.save(edits);

  phone.once(/PUT/, loseRequest, 3);
  await expect(phone.sync.run()).rejects.toThrow();
  await tablet.sync.run();
  expect(phone.find('workout', id).sync.state).toBe('pending');
  expect(tablet.records.workout).toEqual([]);
  await syncInTurn(await phone.launch());
  expect(phone.find('workout', id).sync.state).toBe('synced');

  tablet.once(/batches/, loseRequest, 3);
  await expect(tablet.sync.run()).rejects.toThrow();
  expect(tablet.records.workout).toEqual([]);
  await syncInTurn(await tablet.launch());

  // Four requests carry it, and one was lost.
  expect([countOf(phone, /batches/), countOf(tablet, /batches/)]).toEqual([
    5, 5,
  ]);
  const arrived = await tablet.store.loadDetections(id);
  expect(JSON.stringify(arrived) === JSON.stringify(detections)).toBe(true);
});

test('a sample season arrives whole, in under a quarter of the bytes of gzipped documents', async () => {
  const sockets = [];
  const {url} = await backend.start({}, app =>
    app.server.on('connection', socket => sockets.push(socket)),
  );
  const [phone, tablet] = await devicesOfOneCoach(backend);
  phone.url = tablet.url = url;
  const season = sampleSeason({seed: 1, workoutCount: 40, detectionsEach: 300});
  await phone.store.save(season);
  await syncInTurn(phone, tablet);
  expect(tablet.records).toEqual(phone.records);

  const documents = season.workout.map(workout => ({
    ...workout,
    detections: season.detections[workout.id].map(pass => ({
      id: detectionId(workout.id, pass),
      ...pass,
    })),
  }));
  const plainBytes = 2 * gzipSync(JSON.stringify(documents)).length;
  const bytes = sockets.reduce(
    (sum, socket) => sum + socket.bytesRead + socket.bytesWritten,
    0,
  );
  expect(bytes).toBeLessThan(plainBytes / 4);
});

test('half a download is cleared away if its workout has been deleted', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const {id, edits} = aTimedWorkout(51_000);
  await phone.store.save(edits);
  await phone.sync.run();
  tablet.once(/batches/, loseRequest, 2);
  await expect(tablet.sync.run()).rejects.toThrow();
  await phone.store.remove('workout', id);
  await syncInTurn(phone, await tablet.launch());
  expect(tablet.disk.entries().filter(([key]) => key.includes(id))).toEqual([]);
});

test('a pull comes in pages, with progress, and carries on where it broke off', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  await phone.store.save({athlete: athletes(450)});
  await phone.sync.run();
  tablet.once(/pull/, loseRequest, 2);
  await expect(tablet.sync.run()).rejects.toThrow();

  const progress = [];
  tablet.sync.status.subscribe(
    status => status.progress && progress.push(status.progress),
  );
  await tablet.sync.run();
  expect(tablet.records.athlete).toHaveLength(450);
  expect(progress).toEqual([
    {phase: 'pull', done: 0, total: 250},
    {phase: 'pull', done: 200, total: 250},
  ]);
});

test('pulls miss nothing while several devices push at once', async () => {
  const [reader, ...writers] = await devicesOfOneCoach(backend, 5);
  let writing = true;
  const written = Promise.all(
    writers.map(async writer => {
      for (let round = 0; round < 10; round++) {
        await writer.store.save({athlete: athletes(5)});
        await writer.sync.run();
      }
    }),
  ).finally(() => (writing = false));
  while (writing) {
    await reader.sync.run();
  }
  await written;
  await syncInTurn(reader, ...writers);
  expect(
    [reader, ...writers].map(({records}) => records.athlete.length),
  ).toEqual(Array(5).fill(200));
});

test('detections travel once: not back to their sender, and not again with a new title', async () => {
  const [phone, tablet] = await devicesOfOneCoach(backend);
  const {id, edits} = aTimedWorkout(300);
  const [echoed, pulled] = [pulledBy(phone), pulledBy(tablet)];
  await phone.store.save(edits);
  await syncInTurn(phone, tablet);
  await phone.edit('workout', id, {title: 'Renamed'});
  await syncInTurn(phone, tablet);

  expect(echoed).toEqual([]);
  expect(pulled.map(({batches}) => batches?.length)).toEqual([1, undefined]);
  expect(
    phone.requests.filter(({body}) => body.includes('batches')),
  ).toHaveLength(1);
  expect(countOf(tablet, /batches/)).toBe(0);
});

test.each([/^workout/, /^batch/])(
  'a damaged %s is fetched again, and its remains are kept',
  async key => {
    const [phone] = await devicesOfOneCoach(backend, 1);
    const {id, edits, detections} = aTimedWorkout(300);
    await phone.store.save(edits);
    await phone.sync.run();
    const remains = phone.disk.corrupt(key);
    await phone.launch();
    await phone.store.loadDetections(id);

    await phone.sync.run();
    expect(await phone.store.loadDetections(id)).toEqual(detections);
    expect(phone.disk.entries().map(([, text]) => text)).toContain(remains);
  },
);
