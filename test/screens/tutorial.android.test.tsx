import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {BRIEF_TIP_MS} from '../../src/screens/Tutorial/tips';
import {anAthlete, anExercise} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {renderApp} from '../support/renderApp';

jest.useFakeTimers();

const tip = title => screen.findByLabelText(`Tip: ${title}`);
const anyTip = () => screen.queryByLabelText(/^Tip: /);

async function openNewSession() {
  const app = await renderApp(createTestPlatform(), {firstLaunch: true});
  await app.press('button', 'Skip');
  await app.press('tab', 'Session');
  await screen.findByRole('button', {name: 'Take the tour'});
  return app;
}

test('the tour waits to be asked for, replays from Settings, and ends on Back', async () => {
  const {press} = await openNewSession();
  expect(anyTip()).toBeNull();
  await press('button', 'No tour, thanks');
  expect(screen.queryByText('Take the tour')).toBeNull();

  await press('tab', 'Settings');
  await press('button', /^Tutorial/);
  await tip('Choose the exercise');
  await press('button', 'Next');
  await tip('Say who runs');

  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  expect(anyTip()).toBeNull();
  expect(screen.getByRole('heading', {name: 'New session'})).toBeOnTheScreen();
});

test('the tips catch up with a user who starts early, and on Live move on by themselves', async () => {
  const {press, services} = await openNewSession();
  await press('button', 'Take the tour');
  await tip('Choose the exercise');
  await act(async () => {
    await services.platform.receiver!.connect();
    services.recorder.start({
      exercise: anExercise(),
      team: null,
      athletes: [anAthlete()],
    });
  });

  await tip('Times arrive by themselves');
  await act(() => jest.advanceTimersByTimeAsync(BRIEF_TIP_MS));
  await tip('Read it from the track');
  await press('button', 'Skip tour');
  expect(anyTip()).toBeNull();
  expect(services.recorder.live.get()).not.toBeNull();
});
