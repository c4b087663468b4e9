import {API_LIMITS} from '../../domain/api';
import {unpackBatches} from '../../domain/packing';
import {createInbox, createSharing} from '../../src/services/sharing';
import {accountDevice} from '../support/accountDevice';
import {backendForTests} from '../support/backend';
import {
  anAthlete,
  anExercise,
  aWorkout,
  passes,
  rosterOf,
} from '../support/builders';

const backend = backendForTests();

async function signedIn(name?: string) {
  const [device, user] = [
    accountDevice(backend.server.url),
    await backend.signUp(name),
  ];
  async function launch() {
    const app = await device.launch();
    return {
      ...app,
      ...createSharing(app.account, app.store),
      inbox: createInbox(app.account, device.notifier, app.disk),
    };
  }
  const app = await launch();
  await app.signIn(user);
  return {...app, device, user, launch};
}

test('each share notifies once, however often the app looks or is opened', async () => {
  const [ruben, mara] = [await signedIn('Ruben'), await signedIn()];
  const notify = jest.spyOn(mara.device.notifier, 'notify');
  const notified = () =>
    new Promise(resolve =>
      notify.mockImplementationOnce(async message => resolve(message)),
    );

  await ruben.shareExercise(
    mara.user.email,
    anExercise({name: 'Block starts'}),
  );
  const [first] = await Promise.all([
    notified(),
    mara.inbox.refresh(),
    mara.inbox.refresh(),
  ]);
  expect(first).toMatchObject({
    title: 'Ruben shared an exercise',
    body: 'Block starts',
  });

  const {inbox} = await mara.launch();
  await inbox.refresh();
  await ruben.shareExercise(mara.user.email, anExercise({name: 'Flying 30 m'}));
  await Promise.all([notified(), inbox.refresh()]);
  expect(notify.mock.calls.map(([{body}]) => body)).toEqual([
    'Block starts',
    'Flying 30 m',
  ]);
  expect(inbox.state.get().shares).toHaveLength(2);
});

test('an unsynced workout is shared without chips or heart rate leaving the device', async () => {
  const [ruben, mara] = [await signedIn(), await signedIn()];
  const detections = passes('1@0 1@12340', {chipId: 'REAL'}).map(pass => ({
    ...pass,
    hr: 171,
  }));
  const workout = aWorkout(
    {roster: rosterOf([anAthlete({chipId: 'REAL', maxHr: 195})])},
    detections,
  );
  await ruben.store.save({
    workout: [workout],
    detections: {[workout.id]: detections},
  });
  const serve = jest.spyOn(ruben.device.network, 'serve');
  await ruben.shareWorkout(mara.user.email, workout, {withHeartRate: false});
  const {payload} = JSON.parse(String(serve.mock.calls[0][1].body));
  const cleaned = passes('1@0 1@12340', {chipId: 'CHIP1'});
  expect(payload.workout.roster).toMatchObject([
    {chipId: 'CHIP1', maxHr: null},
  ]);
  expect(unpackBatches(payload.batches)).toEqual(cleaned);

  const onAccepted = jest.fn();
  mara.inbox.onAccepted(onAccepted);
  await mara.inbox.refresh();
  await mara.inbox.answer(mara.inbox.state.get().shares![0].id, 'accepted');
  expect(onAccepted).toHaveBeenCalledTimes(1);
  expect(mara.inbox.state.get().shares).toEqual([]);

  await mara.account.downloadData();
  expect(
    JSON.parse(mara.device.files.sentTexts[0].text).workouts,
  ).toMatchObject([{detections: cleaned}]);
});

test('a share that exceeds the storage limit stays in the inbox', async () => {
  const {inbox, user, shareExercise} = await signedIn();
  await backend.db
    .insertInto('sync_counters')
    .values({
      owner_id: user.id,
      revision: 0,
      stored_bytes: API_LIMITS.accountBytes,
    })
    .execute();
  await shareExercise(user.email, anExercise());
  await inbox.refresh();
  await expect(
    inbox.answer(inbox.state.get().shares![0].id, 'accepted'),
  ).rejects.toThrow('Your account is full');
  await inbox.refresh();
  expect(inbox.state.get().shares).toHaveLength(1);
});

test('offline the inbox keeps its shares and says why, and the next account sees none', async () => {
  const {inbox, device, user, shareExercise, account} = await signedIn();
  await shareExercise(user.email, anExercise());
  await inbox.refresh();
  device.network.online.set(false);
  await inbox.refresh();
  await expect(
    inbox.answer(inbox.state.get().shares![0].id, 'accepted'),
  ).rejects.toThrow('offline');
  expect(inbox.state.get()).toMatchObject({
    shares: [{name: '100 m laps'}],
    problem: expect.stringContaining('offline'),
  });

  await account.signOut();
  expect(inbox.state.get()).toEqual({shares: null, problem: null});
});
