import {act, screen} from '@testing-library/react-native';
import {anAthlete, anExercise} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {renderApp} from '../support/renderApp';
import {renderSignedIn, wait} from '../support/renderSignedIn';
import {createScriptedServer, MARA} from '../support/scriptedServer';

jest.useFakeTimers();

test('signing in puts both tokens in the keystore, and signing out removes them', async () => {
  const {network} = createScriptedServer();
  const {press, user, platform} = await renderApp(
    createTestPlatform({network}),
  );
  await press('tab', 'Settings');
  await press('button', 'Account, Sign in');

  await user.paste(await screen.findByLabelText('E-mail'), MARA.email);
  await user.type(screen.getByLabelText('Password'), 'secret', {
    submitEditing: true,
  });
  expect(await screen.findByText(MARA.displayName)).toBeOnTheScreen();
  expect(JSON.parse(platform.keystore.secret!)).toMatchObject({
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
  });

  await press('button', 'Account, Signed in');
  await press('button', 'Sign out');
  await screen.findByText('Sign out?');
  await user.press(screen.getAllByRole('button', {name: 'Sign out'}).pop()!);
  expect(await screen.findByText('This device')).toBeOnTheScreen();
  expect(platform.keystore.secret).toBeNull();
});

test('Sign-in waits for Stop, and leads an unfinished sign-up to its code', async () => {
  const server = createScriptedServer();
  const {press, user, platform, services} = await renderApp(
    createTestPlatform({network: server.network}),
  );
  await act(() => platform.receiver.connect());
  await act(async () =>
    services.recorder.start({
      exercise: anExercise(),
      team: null,
      athletes: [anAthlete()],
    }),
  );
  await press('tab', 'Settings');
  await press('button', 'Account, Sign in');
  expect(await screen.findByText('A session is running')).toBeVisible();
  expect(screen.queryByLabelText('E-mail')).toBeNull();

  await act(async () => services.recorder.stop());
  server.failure = 'unverified';
  await user.paste(await screen.findByLabelText('E-mail'), MARA.email);
  await user.paste(screen.getByLabelText('Password'), 'secret');
  await press('button', 'Sign in');
  expect(await screen.findByLabelText('Code')).toBeVisible();

  await press('button', 'Send a new code');
  await screen.findByLabelText('Your name');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(MARA.email);
});

test('an ended sign-in leads to Sign-in once, and the data stays usable', async () => {
  const {press, server, services} = await renderSignedIn();
  await press('tab', 'Settings');

  server.failure = 'unauthorized';
  await act(() => services.store.save({athlete: [anAthlete({name: 'Kofi'})]}));
  expect(await screen.findByDisplayValue(MARA.email)).toBeOnTheScreen();

  await press('button', 'Continue without syncing');
  server.calls.length = 0;
  await wait(60_000);
  await press('button', 'Sync now, Not syncing');
  expect(await screen.findByText('Kofi')).toBeOnTheScreen();
  expect(server.calls).toEqual([]);
});

describe('closing a dialog during its request', () => {
  async function closeDuringRequest() {
    const app = await renderSignedIn();
    await app.press('tab', 'Settings');
    await app.press('button', 'Account, Signed in');
    await app.press('button', /Change password/);
    await app.user.paste(
      await screen.findByLabelText('Current password'),
      'correct horse battery',
    );
    await app.user.paste(
      screen.getByLabelText('New password'),
      'another horse battery',
    );
    let rejectRequest: (error: Error) => void;
    jest
      .spyOn(app.server.network, 'request')
      .mockReturnValueOnce(
        new Promise((_, reject) => (rejectRequest = reject)),
      );
    await app.press('button', 'Save');
    await app.press('button', 'Close');
    await wait(500);
    return {
      ...app,
      failRequest: () =>
        act(async () => rejectRequest(new TypeError('Network request failed'))),
    };
  }

  test('shows a later failure in a toast', async () => {
    const {failRequest} = await closeDuringRequest();

    await failRequest();

    expect(await screen.findByText(/^Password not changed/)).toBeOnTheScreen();
  });

  test('does not allow a second request after reopening', async () => {
    const {press} = await closeDuringRequest();

    await press('button', /Change password/);

    expect(await screen.findByRole('button', {name: 'Save'})).toBeDisabled();
  });
});

test('a share notifies once, its notification opens the inbox, and Accept brings the copy', async () => {
  const {press, server, platform, store} = await renderSignedIn();
  const {notifier} = platform;
  expect(notifier.registered).toBe(false);

  server.share('Block starts');
  await wait(41_000);
  expect(notifier.shown).toMatchObject([
    {title: 'Ruben Halvik shared an exercise', body: 'Block starts'},
  ]);
  expect(screen.getByRole('tab', {name: 'Library, 1 new'})).toBeOnTheScreen();

  act(() => notifier.emit(notifier.shown[0]));
  await press('button', 'Accept Block starts');
  expect(await screen.findByRole('button', {name: 'Open'})).toBeOnTheScreen();
  expect(store.getState().records.exercise).toMatchObject([
    {name: 'Block starts'},
  ]);
  expect(screen.getByRole('tab', {name: 'Library'})).toBeOnTheScreen();
});
