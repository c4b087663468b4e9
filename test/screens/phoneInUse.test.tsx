import {act, screen} from '@testing-library/react-native';
import {controlAppState} from '../support/appState';
import {createTestPlatform} from '../support/createTestPlatform';
import {createLocalWatchLink} from '../support/localWatchLink';
import {renderApp} from '../support/renderApp';

jest.useFakeTimers();

test("Bluetooth allowed in the system's settings connects when the app comes back", async () => {
  const setAppState = controlAppState();
  const {permissions, receiver} = (await renderApp()).platform;
  const release = jest.spyOn(receiver, 'release');
  permissions.bluetooth = 'denied';
  await act(() => receiver.connect());

  await setAppState('inactive');
  expect(release).not.toHaveBeenCalled();
  await setAppState('background');
  expect(release).toHaveBeenCalledTimes(1);

  permissions.bluetooth = 'granted';
  expect(receiver.getState().link).toBe('denied');
  await setAppState('active');
  expect(receiver.getState().link).toBe('connected');
});

test('Settings looks for a watch, and says how to get one going', async () => {
  const watch = createLocalWatchLink();
  watch.reachable.set(false);
  const {press} = await renderApp(createTestPlatform({watch}));
  await press('tab', 'Settings');
  await press('button', 'Watch, Not found');
  expect(await screen.findByText(/^Pair a Wear OS watch/)).toBeOnTheScreen();
  expect(watch.sent).toMatchObject([{session: null}, {session: null}]);

  act(() => watch.reachable.set(true));
  expect(screen.getByText('Your watch is connected')).toBeOnTheScreen();
});

test('Settings leaves the watch out where there can be none', async () => {
  const {press} = await renderApp();
  await press('tab', 'Settings');
  await screen.findByText('Theme');
  expect(screen.queryByText('Watch')).toBeNull();
});
