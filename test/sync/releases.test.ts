import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {Migrator} from 'kysely';
import {contentOf} from '../../domain/model';
import {MIGRATIONS} from '../../server/db/migrations';
import {launchOn, readEverything} from '../fixtures/readout';
import {Backend, PASSWORD} from '../support/backend';
import {passes} from '../support/builders';
import {loadTables} from '../support/dump';

const RELEASES = join(__dirname, '../fixtures/releases');

describe.each(readdirSync(RELEASES).filter(name => /^\d/.test(name)))(
  'what version %s wrote',
  version => {
    const [device, server, expected] = ['device', 'server', 'expected'].map(
      name => require(join(RELEASES, version, `${name}.json`)),
    );
    let backend;

    beforeEach(() => {
      backend = new Backend();
      return backend.open(async db => {
        const provider = {getMigrations: async () => MIGRATIONS};
        await new Migrator({db, provider}).migrateTo(server.migration);
        await loadTables(db, server.tables);
      });
    });
    afterEach(() => backend.close());

    test('opens whole, on the device and on the server', async () => {
      expect(await readEverything(device, backend.server.url)).toMatchObject(
        expected,
      );
    });

    test('carries on: its session, its pending edits and its share all reach a new device', async () => {
      const old = await launchOn(device, backend.server.url);
      old.platform.receiver.play(passes('1@37000'));
      const {id, summary} = old.recorder.stop();
      expect(summary).toMatchObject([{lapCount: 2, bestMs: 12_100}]);
      await old.inbox.answer(expected.onServer.inbox[0].id, 'accepted');
      await old.sync.run();

      const fresh = await launchOn(
        {storages: {}, keystore: null},
        backend.server.url,
      );
      const {email} = expected.account.user;
      await fresh.account.signIn({email, password: PASSWORD});
      await fresh.sync.run();
      const {workout, exercise, team} = fresh.store.records.get();
      expect([...exercise, ...team].map(({name}) => name)).toEqual([
        'Laps',
        'Not pulled yet',
        'Relay',
      ]);
      expect(workout).toHaveLength(4);
      expect(workout.map(contentOf)).toEqual(
        old.store.records.get().workout.map(contentOf),
      );
      expect(await fresh.store.loadDetections(id)).toHaveLength(4);
    });
  },
);
