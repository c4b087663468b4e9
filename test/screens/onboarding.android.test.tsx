import {screen} from '@testing-library/react-native';
import {createTestPlatform} from '../support/createTestPlatform';
import {renderApp} from '../support/renderApp';

jest.useFakeTimers();

const heading = name => screen.findByRole('heading', {name});

function firstLaunch(bluetooth) {
  const platform = createTestPlatform();
  platform.permissions.bluetooth = bluetooth;
  return renderApp(platform, {firstLaunch: true});
}

test('the first launch gives its reason before it asks for Bluetooth, and leads to Sign-in', async () => {
  const {press, platform} = await firstLaunch('undecided');
  await heading('Place the transmitters');
  await press('button', 'Next');
  await heading('Clip on the chip');
  await press('button', 'Next');

  expect(screen.getByText(/needs Bluetooth to hear it/)).toBeOnTheScreen();
  expect(platform.permissions.bluetooth).toBe('undecided');
  await press('button', 'Allow Bluetooth');
  expect(platform.permissions.bluetooth).toBe('granted');

  await heading('Time your first run');
  await press('button', 'Get started');
  await press('button', 'Continue without an account');
  expect(await heading('Workouts')).toBeOnTheScreen();
});

test('a refusal of Bluetooth offers the settings, and the steps go on', async () => {
  const {press, platform} = await firstLaunch('denied');
  await press('button', 'Next');
  await press('button', 'Next');
  await press('button', 'Allow Bluetooth');

  expect(await screen.findByText(/No session can start/)).toBeOnTheScreen();
  await press('button', 'Open settings');
  expect(platform.permissions.settingsOpened).toBe(1);
  await press('button', 'Next');
  expect(await heading('Time your first run')).toBeOnTheScreen();
});

test('after Skip, the steps show again only from Settings', async () => {
  const first = await firstLaunch('undecided');
  await first.press('button', 'Skip');
  await heading('Workouts');
  await first.persistor.flush();
  screen.unmount();
  const {disk} = first.platform;
  disk.kill();

  const {press} = await renderApp(createTestPlatform({disk}), {
    firstLaunch: true,
  });
  await press('tab', 'Settings');
  await press('button', /^Set-up/);
  await heading('Place the transmitters');
  await press('button', 'Close');
  expect(await heading('Settings')).toBeOnTheScreen();
});
