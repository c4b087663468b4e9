import {createSync} from '../../src/services/sync';
import {accountDevice} from '../support/accountDevice';
import {backendForTests} from '../support/backend';
import {anAthlete} from '../support/builders';
import {settled} from '../support/settled';

const backend = backendForTests();

const namesOnServer = async user =>
  (await user.call('GET', '/sync/pull')).body.records.map(
    ({data}) => data.name,
  );

test("signing out stops a sync, and the next account uploads none of the last one's data", async () => {
  const [first, second] = [await backend.signUp(), await backend.signUp()];
  const {launch, network, clock} = accountDevice(backend.server.url);
  const {account, store, signIn} = await launch();
  const sync = createSync({account, store, clock});
  await store.save({athlete: [anAthlete({name: 'From the guest'})]});
  await signIn(first);
  await sync.run();

  await store.save({athlete: [anAthlete({name: 'Pending', chipId: null})]});
  const {serve} = network;
  network.serve = (_path, {signal}) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const stuck = sync.run().catch(() => 'stopped');
  await settled();
  network.serve = serve;
  await account.signOut();
  expect(await stuck).toBe('stopped');

  await signIn(second);
  expect(sync.status.get()).toEqual({
    running: false,
    progress: null,
    lastSyncAt: null,
    failure: null,
  });
  await sync.run();
  expect(await namesOnServer(second)).toEqual([]);

  await account.signOut();
  await signIn(first);
  await settled();
  expect(sync.status.get().lastSyncAt).toBe(clock.now());
  await sync.run();
  expect(await namesOnServer(first)).toEqual(['From the guest', 'Pending']);
});
