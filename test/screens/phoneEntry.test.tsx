import {
  bluetooth,
  notifications,
  shareSheet,
  systemPermissions,
} from '../support/libraries';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppRegistry, Platform} from 'react-native';
import {registerApp} from '../../registerApp';
import {createNativePlatform} from '../../src/platform/native';

jest.useFakeTimers();

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const user = userEvent.setup();

beforeEach(() => {
  setInterval(() => bluetooth.receiver.beat(), 1000);
});
afterEach(() => jest.clearAllTimers());

const pressByRole = async (role, name) =>
  user.press(await screen.findByRole(role, {name}));
const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Renders the most recently registered root component, as the native host would. */
function renderRegisteredRoot(
  initialProps: object = {serverUrl: 'https://club.example'},
) {
  const [, getComponent] = registerComponent.mock.lastCall;
  const Root = getComponent();
  return render(<Root {...initialProps} />);
}

async function emitSprint(startMs: number, durationMs: number) {
  const finishMs = startMs + durationMs;
  await act(async () => {
    bluetooth.receiver.setClock(finishMs);
    bluetooth.receiver.hear({chipId: 'A1', transmitterId: 1, tMs: startMs});
    bluetooth.receiver.hear({chipId: 'A1', transmitterId: 2, tMs: finishMs});
  });
  await advanceTime(1000);
}

async function completeOnboarding() {
  await pressByRole('button', 'Next');
  await pressByRole('button', 'Next');
  await pressByRole('button', 'Allow Bluetooth');
  await pressByRole('button', 'Get started');
  await pressByRole('button', 'Continue without an account');
}

async function startSession() {
  await pressByRole('tab', 'Session');
  await pressByRole('radio', 'Athlete');
  await pressByRole('button', 'Add an athlete');
  await user.paste(await screen.findByLabelText('Name'), 'Zoé Marchal');
  await user.paste(screen.getByLabelText('Chip ID'), 'a1');
  await pressByRole('button', 'Save athlete');
  await advanceTime(2000);
  await pressByRole('button', 'Start session');
  await screen.findByRole('heading', {name: 'Live'});
}

async function stopSessionAndExportCsv() {
  await pressByRole('button', 'Stop');
  await pressByRole('button', 'Stop session');
  await pressByRole('button', 'Save workout');
  await pressByRole('button', 'Export CSV');
  await pressByRole('button', 'Export');
  await advanceTime(1000);
}

test('from the first launch, Bluetooth bytes become a lap on screen, on the watch and in a shared CSV', async () => {
  require('../../watch/index');
  const watch = renderRegisteredRoot({round: true});
  require('../../index');
  renderRegisteredRoot();
  await completeOnboarding();
  await startSession();

  await emitSprint(60_000, 12_340);

  expect(
    screen.getByRole('button', {name: /^Run 1, Time 12.34/}),
  ).toBeVisible();
  expect(watch.getAllByText(/./).map(text => text.props.children)).toEqual(
    Platform.select({
      android: ['Latest lap', '12.34', 'Best', '12.34'],
      ios: ['Open the phone app', 'No session running'],
    }),
  );

  await stopSessionAndExportCsv();

  expect(shareSheet.sent).toEqual([
    {
      name: expect.stringMatching(/100 m sprint.*\.csv$/),
      mimeType: 'text/csv',
      text: expect.stringMatching(/Zoé Marchal.*12[.,]34/),
    },
  ]);
}, 180_000);

test('Bluetooth is not accessed before the user allows it', async () => {
  registerApp(createNativePlatform);
  renderRegisteredRoot();

  await pressByRole('button', 'Next');
  await pressByRole('button', 'Next');

  expect(systemPermissions.prompts).toBe(0);
  expect(bluetooth.managerOptions).toBeNull();
});

test('a session keeps recording while the root view is unmounted', async () => {
  registerApp(createNativePlatform);
  renderRegisteredRoot();
  await completeOnboarding();
  await startSession();

  screen.unmount();
  await emitSprint(60_000, 12_340);

  expect(notifications.shown().map(({body}) => body)).toEqual(
    Platform.select({android: ['Latest lap 12.34 · Best 12.34'], ios: []}),
  );
  renderRegisteredRoot();
  expect(
    await screen.findByRole('button', {name: /^Run 1, Time 12.34/}),
  ).toBeVisible();
});

test('registerApp registers the background notification handler before any render', () => {
  registerApp(createNativePlatform);

  expect(notifications.observers.background).toEqual(expect.any(Function));
});
