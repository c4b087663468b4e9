import {screen, waitFor} from '@testing-library/react-native';
import {darkColors} from '../../src/utils';
import {renderApp} from '../support/renderApp';

jest.useFakeTimers();

test('a choice made in Settings shows on its tile, and the theme changes at once', async () => {
  const {press} = await renderApp();
  await press('tab', 'Settings');

  await press('button', 'Speed, m/s');
  await press('radio', /^km\/h/);
  await press('button', 'Theme, System');
  await press('radio', /^Dark/);

  expect(
    await screen.findByRole('button', {name: 'Speed, km/h'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Time format')).toHaveStyle({color: darkColors.text});
});

test('every screen warns of a full device until the change is saved', async () => {
  const {press, platform} = await renderApp();
  await press('tab', 'Settings');
  platform.disk.writes = 'full';

  await press('button', 'Distance, Metres');
  await press('radio', /^Yards/);
  await press('tab', 'Library');
  expect(await screen.findByText('This device is full')).toBeOnTheScreen();

  platform.disk.writes = 'ok';
  await press('button', 'Retry');
  await waitFor(() =>
    expect(screen.queryByText('This device is full')).toBeNull(),
  );
});
