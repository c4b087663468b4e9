import {act, screen} from '@testing-library/react-native';
import {controlAppState} from '../support/appState';
import {anAthlete, anExercise} from '../support/builders';
import {renderSignedIn, wait} from '../support/renderSignedIn';

jest.useFakeTimers();

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';
const INBOX = 'GET /shares';

async function launch() {
  const app = await renderSignedIn();
  /** The calls since it was last asked, in alphabetical order. */
  const callsAfter = async (ms = 100) => {
    await wait(ms);
    return app.server.calls.splice(0).sort();
  };
  const edit = () =>
    act(() => app.services.store.save({exercise: [anExercise()]}));
  expect(await callsAfter()).toEqual([INBOX, PULL, 'POST /auth/signin']);
  return {...app, callsAfter, edit};
}

async function startSession({platform, services}) {
  await act(() => platform.receiver.connect());
  await act(async () => {
    services.recorder.start({
      exercise: anExercise(),
      team: null,
      athletes: [anAthlete()],
    });
  });
}

test('the app syncs after a change, every 20 s while in front, and on coming back', async () => {
  const setAppState = controlAppState();
  const {callsAfter, edit} = await launch();

  expect(await callsAfter(19_000)).toEqual([]);
  expect(await callsAfter(1_000)).toEqual([INBOX, PULL]);
  await edit();
  expect(await callsAfter()).toEqual([PULL, PUSH]);

  await setAppState('background');
  expect(await callsAfter(65_000)).toEqual([]);
  await setAppState('active');
  expect(await callsAfter()).toEqual([INBOX, PULL]);
});

test('a changed setting is not sent to the server', async () => {
  const {callsAfter, press} = await launch();
  await press('tab', 'Settings');
  await press('button', /^Distance/);
  await press('radio', 'Yards');
  expect(await callsAfter(20_000)).toEqual([INBOX, PULL]);
});

test('changes made offline go as soon as the network returns', async () => {
  const {callsAfter, edit, server} = await launch();

  act(() => server.network.online.set(false));
  await edit();
  await edit();
  await wait(65_000);

  act(() => server.network.online.set(true));
  expect(await callsAfter()).toEqual([INBOX, PULL, PUSH]);
});

test('a failing sync says why and backs off, and Sync now does not wait for that', async () => {
  const {callsAfter, edit, server, press} = await launch();
  const pushesAfter = async (ms: number) =>
    (await callsAfter(ms)).filter(call => call === PUSH).length;

  server.failure = 'unavailable';
  await edit();
  expect(await pushesAfter(15_000)).toBe(4);
  expect(await pushesAfter(60_000)).toBe(2);
  expect(await pushesAfter(60_000)).toBe(1);

  await press('tab', 'Settings');
  await press('button', 'Sync now, Cannot sync');
  expect(await screen.findByText(/cannot get at your account/)).toBeVisible();
  server.failure = null;
  await press('button', 'Sync now');
  expect(
    await screen.findByRole('heading', {name: 'Up to date'}),
  ).toBeVisible();
});

test('starting a session cancels the running sync and the queued one', async () => {
  const app = await launch();
  const {network} = app.server;
  const {serve} = network;
  network.serve = async (path, init) => {
    const response = await serve(path, init);
    await new Promise(resolve => setTimeout(resolve, 5_000));
    return response;
  };
  await app.edit();
  await app.edit();
  expect(await app.callsAfter()).toEqual([PUSH]);

  await startSession(app);
  expect(await app.callsAfter(45_000)).toEqual([]);
});

test('sync and a change of account both wait for Stop', async () => {
  const app = await launch();
  const {callsAfter, services, press} = app;
  await startSession(app);
  expect(await callsAfter(45_000)).toEqual([]);

  await press('tab', 'Settings');
  await press('button', 'Account, Signed in');
  expect(await screen.findByText(/^Stop the session before/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Sign out'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Delete account'})).toBeDisabled();

  await act(async () => services.recorder.stop());
  expect(await callsAfter()).toContain(PUSH);
});
