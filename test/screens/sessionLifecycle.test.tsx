import {act, screen} from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import * as headlineModule from '../../src/screens/Live/Headline';
import {anAthlete} from '../support/builders';
import {openNewSession, screenTitled} from '../support/sessionScreens';

jest.useFakeTimers();

async function openLiveScreen() {
  const app = await openNewSession({athlete: [anAthlete()]});
  await app.start();
  return app;
}

describe('a render error during a session', () => {
  let spies: jest.SpyInstance[];
  const removeRenderError = () => spies.forEach(spy => spy.mockRestore());
  afterEach(removeRenderError);

  async function crashLiveScreen() {
    const app = await openLiveScreen();
    spies = [
      jest.spyOn(console, 'error').mockImplementation(),
      jest.spyOn(headlineModule, 'Headline').mockImplementation(() => {
        throw new Error('Simulated render error');
      }),
    ];
    await app.run('A1', '1@0 2@12500');
    await screenTitled('This screen could not be shown');
    return app;
  }

  test('leaves navigation working', async () => {
    const {press} = await crashLiveScreen();

    await press('button', 'Go back');

    expect(await screenTitled('Workouts')).toBeVisible();
  });

  test('does not interrupt recording', async () => {
    const {press, run} = await crashLiveScreen();

    await run('A1', '1@90000 2@102340');
    removeRenderError();
    await press('button', 'Try again');

    expect(
      await screen.findByRole('button', {name: /^Run 2, Time 12.34/}),
    ).toBeVisible();
  });
});

describe('the session clock', () => {
  afterEach(() => {
    AppState.currentState = 'active';
  });

  async function spendMinuteInBackground() {
    const {platform} = await openLiveScreen();
    AppState.currentState = 'background';
    platform.clock.advance(60_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }

  test('does not render in the background', async () => {
    await spendMinuteInBackground();

    expect(screen.getByText('0:00')).toBeVisible();
  });

  test('catches up in the foreground', async () => {
    await spendMinuteInBackground();

    AppState.currentState = 'active';
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('1:00')).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  const pressHardwareBack = () =>
    act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  test('the back button returns from Full screen to Live', async () => {
    const {press} = await openLiveScreen();
    await press('button', 'Full screen');
    await screen.findByRole('button', {name: 'Leave full screen'});

    await pressHardwareBack();

    expect(await screenTitled('Live')).toBeVisible();
  });

  test('the back button leaves the app without ending the session', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await openLiveScreen();

    await pressHardwareBack();
    await screenTitled('Workouts');
    await pressHardwareBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('tab', {name: 'Session, live'})).toBeVisible();
  });
}

if (Platform.OS === 'ios') {
  test('VoiceOver announces a lost receiver connection', async () => {
    const {platform} = await openLiveScreen();

    await act(async () => platform.receiver.dropLink());

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Reconnecting…', {queue: true});
  });
}
