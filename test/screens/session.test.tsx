import {act, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {anAthlete, anExercise, aTeam} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {renderApp} from '../support/renderApp';
import {openNewSession, screenTitled} from '../support/sessionScreens';

jest.useFakeTimers();

const mara = {athlete: [anAthlete()]};

test('a session runs from Start to a saved workout, and a ready exercise is stored once', async () => {
  const {platform, press, user, records, start, run, stop} =
    await openNewSession(mara);
  await start();
  expect(platform.keepAwake.isHeld()).toBe(true);

  await run('A1', '1@0 2@12500');
  expect(screen.getByText('8.00 m/s')).toBeVisible();
  await press('switch', 'Voice');
  await run('A1', '1@90000 2@102340');
  expect(platform.speech.said).toEqual(['Voice on', 'Mara Velden, 12.34']);

  await press('button', 'Full screen');
  expect(await screen.findByRole('listitem')).toHaveTextContent(
    /Mara Velden12.34/,
  );
  await press('button', 'Leave full screen');

  await stop();
  expect(platform.keepAwake.isHeld()).toBe(false);
  await user.clear(screen.getByLabelText('Workout name'));
  await press('button', 'Save workout');
  expect(await screen.findByText('Enter a name')).toBeVisible();
  await user.paste(screen.getByLabelText('Workout name'), 'Speed day');
  await press('button', 'Save workout');
  await screenTitled('Speed day');

  platform.clock.advance(60_000);
  await press('button', 'Back');
  await press('tab', 'Session');
  await start();
  await run('A1', '1@200000 2@212000');
  expect(screen.getByText('Personal best')).toBeVisible();
  await stop();
  expect(await screen.findByText('Personal best')).toBeVisible();
  await press('button', 'Discard');
  expect(records().workout).toHaveLength(2);
  await press('button', 'Discard workout');
  await screenTitled('New session');

  expect(records()).toMatchObject({
    exercise: [{name: '100 m sprint'}],
    workout: [{title: 'Speed day', summary: [{lapCount: 2, bestMs: 12_340}]}],
  });
});

describe('a lap in progress', () => {
  beforeEach(async () => {
    const exercise = anExercise({
      mode: 'lap',
      metrics: ['lapTime', 'intermediate'],
      segments: [
        {fromTx: 1, toTx: 2, distanceM: null},
        {fromTx: 2, toTx: 1, distanceM: null},
      ],
    });
    const {start, run} = await openNewSession({...mara, exercise: [exercise]});
    await start();
    await run('A1', '1@0 2@5000 1@12000 2@17500');
  });

  test('has its number beside its intermediates', () => {
    expect(screen.getByText('Run 1, lap 2: 5.50 · –')).toBeVisible();
  });

  test('is marked as not finished in the table', () => {
    expect(
      screen.getByRole('button', {name: /^Lap 2.*Not finished$/}),
    ).toBeVisible();
  });
});

test('an editor warns that changes do not apply to the running session', async () => {
  const {press, start} = await openNewSession(mara);
  await start();

  await press('tab', 'Library');
  await press('button', /^100 m sprint/);

  expect(
    await screen.findByText(/^Changes do not apply to the session/),
  ).toBeVisible();
});

test('a launch in the middle of a session opens Live, with its times', async () => {
  const {
    platform: {disk},
    start,
    run,
  } = await openNewSession(mara);
  await start();
  await run('A1', '1@0 2@12500');
  await act(() => jest.advanceTimersByTimeAsync(0));
  disk.kill();
  screen.unmount();

  await renderApp(createTestPlatform({disk}));
  expect(
    await screen.findByRole('button', {name: /^Run 1, Time 12.50/}),
  ).toBeVisible();
});

test('repeating the last session takes two taps after a launch', async () => {
  const athletes = [anAthlete(), anAthlete({name: 'Kofi', chipId: 'B2'})];
  const teams = ['Juniors', 'Seniors'].map(name => aTeam(athletes, {name}));
  const exercises = ['Hills', 'Tempo'].map(name => anExercise({name}));
  const {
    platform: {disk},
    services: {recorder},
  } = await openNewSession({
    athlete: athletes,
    team: teams,
    exercise: exercises,
  });
  await act(async () => {
    recorder.start({exercise: exercises[1], team: teams[1], athletes});
    recorder.stop();
    await jest.advanceTimersByTimeAsync(0);
  });
  disk.kill();
  screen.unmount();

  const {press} = await renderApp(createTestPlatform({disk}));
  await press('tab', 'Session');
  await press('button', 'Start session');

  expect(await screenTitled('Seniors')).toBeVisible();
  expect(screen.getByText('Tempo · 2 athletes')).toBeVisible();
});

test('without Bluetooth permission, Start is disabled and the prompt opens the settings', async () => {
  const platform = createTestPlatform();
  platform.permissions.bluetooth = 'denied';
  const {press} = await openNewSession(mara, platform);

  await press('button', 'Open settings');
  expect(platform.permissions.settingsOpened).toBe(1);
  expect(screen.getByRole('button', {name: 'Start session'})).toBeDisabled();

  platform.permissions.bluetooth = 'granted';
  await press('button', 'Try again');
  expect(screen.getByRole('button', {name: 'Start session'})).toBeEnabled();
});

test('Change scrolls to the list of receivers', async () => {
  const {press} = await openNewSession(mara);
  const {scrollTo} = ScrollView.prototype;
  scrollTo.mockClear();

  await press('button', 'Change receiver');

  expect(scrollTo).toHaveBeenCalledWith({y: 0});
});

test('a device without Bluetooth says where a session can be timed', async () => {
  await openNewSession(
    mara,
    Object.assign(createTestPlatform(), {receiver: undefined}),
  );
  expect(screen.getByText(/use the phone app/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Start session'})).toBeDisabled();
});
