import {accountDevice} from '../support/accountDevice';
import {backendForTests, PASSWORD} from '../support/backend';
import {anAthlete, aWorkout} from '../support/builders';

const backend = backendForTests();
const endSessionsOf = ({id}: {id: string}) =>
  backend.db.deleteFrom('sessions').where('user_id', '=', id).execute();
const sessionsOf = ({id}: {id: string}) =>
  backend.db
    .selectFrom('sessions')
    .select('id')
    .where('user_id', '=', id)
    .execute();
const NOOR = {athlete: [anAthlete({name: 'Noor'})]};

async function signedIn(kind = 'phone') {
  const device = accountDevice(backend.server.url, kind);
  const [app, user] = [await device.launch(), await backend.signUp()];
  await app.signIn(user);
  await app.store.save(NOOR);
  return {device, app, user};
}

describe.each(['phone', 'browser'])('on a %s', kind => {
  test('start-up opens the account’s data without the network, and calls work later', async () => {
    const {device, user} = await signedIn(kind);
    expect([!!device.keystore.secret, !!device.jar.cookie]).toEqual([
      kind === 'phone',
      kind === 'browser',
    ]);
    device.paths.length = 0;
    const app = await device.launch();
    expect(app.account.state.get()).toMatchObject({
      status: 'signedIn',
      user: {id: user.id},
    });
    expect(app.athleteNames()).toEqual(['Noor']);
    expect(device.paths).toEqual([]);
    expect(await app.whoAmI()).toMatchObject({id: user.id});
  });

  test('a lost reply to a refresh, or a 5xx, signs nobody out', async () => {
    const {device, app, user} = await signedIn(kind);
    const {serve} = device.network;
    const failures = [
      () => Promise.reject(new TypeError('lost')),
      async () => new Response('', {status: 502}),
    ];
    for (const fail of failures) {
      device.network.serve = (path, init) =>
        path === '/me'
          ? serve(path, {headers: {authorization: 'Bearer expired'}})
          : serve(path, init).then(fail);
      await expect(app.whoAmI()).rejects.toMatchObject({code: 'unreachable'});
    }
    device.network.serve = path => {
      device.network.serve = serve;
      return serve(path, {});
    };
    expect(await app.whoAmI()).toMatchObject({id: user.id});
    expect(await (await device.launch()).whoAmI()).toMatchObject({id: user.id});
  });

  test('after an expired session the data stays usable, and signing in again asks nothing', async () => {
    const {app, user} = await signedIn(kind);
    await endSessionsOf(user);
    await expect(app.whoAmI()).rejects.toMatchObject({code: 'unauthorized'});
    await app.reaches('expired');
    expect(app.account.client.get()).toBeNull();
    await app.store.save({athlete: [anAthlete({name: 'Ruben', chipId: 'B2'})]});

    const ask = jest.fn();
    await app.signIn(user, ask);
    expect(ask).not.toHaveBeenCalled();
    expect(app.athleteNames()).toEqual(['Noor', 'Ruben']);
  });

  test('after Sign out the data is out of sight until that account returns', async () => {
    const {app, user} = await signedIn(kind);
    const oldClient = app.account.client.get()!;
    await app.account.signOut();
    expect(app.athleteNames()).toEqual([]);

    await app.signIn(await backend.signUp());
    expect(app.athleteNames()).toEqual([]);
    expect(await sessionsOf(user)).toHaveLength(1);
    await expect(oldClient.request('GET', '/me')).rejects.toMatchObject({
      code: 'unauthorized',
    });

    await app.signIn(user);
    expect(app.athleteNames()).toEqual(['Noor']);
  });

  test('Sign out works offline, and the server hears of it later', async () => {
    const {device, app, user} = await signedIn(kind);
    device.network.online.set(false);
    await app.account.signOut();
    expect(device.keystore.secret).toBeNull();
    expect(await sessionsOf(user)).toHaveLength(2);

    const {account, signIn} = kind === 'browser' ? await device.launch() : app;
    expect(account.state.get().status).toBe('guest');
    device.network.online.set(true);
    await signIn(await backend.signUp());
    expect(await sessionsOf(user)).toHaveLength(1);
  });
});

test.each([
  [true, ['Noor'], []],
  [false, [], ['Noor']],
])(
  'answering %s to the one question leaves %j in a new account',
  async (answer, inAccount, asGuest) => {
    const {account, store, athleteNames} = await accountDevice(
      backend.server.url,
    ).launch();
    await store.save(NOOR);
    const details = {email: backend.newEmail(), password: PASSWORD};
    const ask = jest.fn(async () => answer);
    await account.signUp({...details, displayName: 'Mara'});
    await account.verify(
      {...details, code: backend.codeFor(details.email)},
      ask,
    );
    expect(ask.mock.calls).toEqual([[1, account.state.get().user]]);
    expect(athleteNames()).toEqual(inAccount);
    await account.signOut();
    expect(athleteNames()).toEqual(asGuest);
  },
);

test('a keystore that lost its secret leads to Sign-in, with the data kept', async () => {
  const {device} = await signedIn();
  device.keystore.read = () =>
    Promise.reject(new Error('restored from a backup'));
  const app = await device.launch();
  await app.reaches('expired');
  expect(app.athleteNames()).toEqual(['Noor']);
});

test('a browser never uses another account’s cookie for the open store', async () => {
  const [{device}, other] = [
    await signedIn('browser'),
    await signedIn('browser'),
  ];
  device.jar.cookie = other.device.jar.cookie;
  const app = await device.launch();
  await expect(app.whoAmI()).rejects.toMatchObject({code: 'unauthorized'});
});

test('an expiry and a sign-out both wait for a running session’s Stop', async () => {
  const {app, user} = await signedIn();
  const workout = aWorkout();
  await app.store.save({workout: [{...workout, endedAt: null}]});
  const statuses: string[] = [];
  app.account.state.subscribe(({status}) => statuses.push(status));

  await endSessionsOf(user);
  await app.whoAmI().catch(() => {});
  const signedOut = app.account.signOut();
  await app.store.save({athlete: [anAthlete({name: 'Late', chipId: 'B2'})]});
  await new Promise(setImmediate);
  expect(statuses).toEqual([]);
  expect(app.athleteNames()).toEqual(['Late', 'Noor']);

  await app.store.save({workout: [workout]});
  await signedOut;
  expect(statuses).toEqual(['expired', 'guest']);
});

test('a new name shows at once, and after a launch', async () => {
  const {device, app} = await signedIn();
  await app.account.rename({displayName: ' Mara V. '});
  for (const {account} of [app, await device.launch()]) {
    expect(account.state.get().user?.displayName).toBe('Mara V.');
  }
});

test('deleting the account needs its password, and erases its data from the device', async () => {
  const {app, user} = await signedIn();
  await expect(
    app.account.deleteAccount({password: 'not mine'}),
  ).rejects.toMatchObject({field: 'password'});
  expect(app.athleteNames()).toEqual(['Noor']);

  await app.account.deleteAccount({password: PASSWORD});
  expect(app.account.state.get().status).toBe('guest');
  await app.store.open(user.id);
  expect(app.athleteNames()).toEqual([]);
  await expect(app.signIn(user)).rejects.toMatchObject({
    code: 'wrongCredentials',
  });
});
