import {backendForTests} from '../support/backend';
import {aTimedWorkout} from '../support/manyPasses';
import {startRelay} from '../support/relay';
import {devicesOfOneCoach, syncInTurn} from '../support/syncDevice';

const backend = backendForTests();
let relay: Awaited<ReturnType<typeof startRelay>>;
let relayedServerUrl: string;

beforeAll(async () => {
  relay = await startRelay(backend.database.url, 5432);
  relayedServerUrl = (await backend.start({DATABASE_URL: relay.url})).url;
});
afterAll(() => relay.close());

describe.each([
  'insert into detection_batches',
  'insert into "revision_spans"',
  'commit',
])('a push that loses the database at `%s`', statement => {
  const {id, edits, detections} = aTimedWorkout(510);
  let phone, tablet;

  beforeEach(async () => {
    [phone, tablet] = await devicesOfOneCoach(backend);
    phone.url = relayedServerUrl;
    await phone.store.save(edits);
    relay.cutAt(statement);
    await expect(phone.sync.run()).rejects.toThrow();
    relay.mend();
  });

  test('reports the outage', () => {
    expect(phone.sync.status.get().failure).toEqual({
      code: 'unavailable',
      message: expect.stringContaining('server is unavailable'),
    });
  });

  test('stores nothing on the server', async () => {
    for (const table of ['records', 'detection_batches'] as const) {
      const rows = await backend.db
        .selectFrom(table)
        .select('owner_id')
        .where('owner_id', '=', phone.user.id)
        .execute();
      expect(rows).toEqual([]);
    }
  });

  test('delivers the whole workout at the next sync', async () => {
    await syncInTurn(tablet, phone, tablet);

    expect(tablet.records.workout).toMatchObject([{id}]);
    expect(await tablet.store.loadDetections(id)).toEqual(detections);
  });
});
