import {WATCH_HEARTBEAT_MS} from '../../domain/watch';
import {coreOf} from '../../src/core/core';
import {settingsChanged} from '../../src/screens/Settings/settings.slice';
import {addCorrection, undoCorrection} from '../../src/services/recorder';
import {anAthlete, anExercise, passes} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {createLocalWatchLink} from '../support/localWatchLink';
import {settled} from '../support/settled';

const MARA = anAthlete();
const NOOR = anAthlete({name: 'Noor Aldany', chipId: 'B2'});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function startSession(athletes = [MARA]) {
  const watch = createLocalWatchLink();
  const foregroundService = {show: jest.fn(), stop: jest.fn()};
  const platform = createTestPlatform({watch, foregroundService});
  const {services, store} = coreOf(platform);
  await platform.receiver.connect();
  await wait(0);
  store.dispatch(settingsChanged({timeFormat: 'ss.hh'}));
  const workout = services.recorder.start({
    exercise: anExercise(),
    team: null,
    athletes,
  });
  await wait(1000);

  const onWatch = () => watch.sent.at(-1)!.session;
  return {...platform, recorder: services.recorder, store, workout, onWatch};
}

describe('the watch', () => {
  test("gets a lap at once, and follows the user's time format", async () => {
    const {receiver, store, onWatch} = await startSession();
    expect(onWatch()).toMatchObject({latest: '', best: '', lapSerial: 0});

    receiver.play(passes('1@0 1@12340 1@74900'));
    await settled();
    expect(onWatch()).toEqual({
      latest: '62.56',
      best: '12.34',
      athlete: '',
      lapSerial: 2,
      receiverLost: false,
    });

    store.dispatch(settingsChanged({timeFormat: 'mm:ss.hh'}));
    await wait(1000);
    expect(onWatch()).toMatchObject({latest: '01:02.56', best: '00:12.34'});
  });

  test("names a team's latest finisher, and follows corrections without a new lap", async () => {
    const {receiver, recorder, workout, onWatch} = await startSession([
      MARA,
      NOOR,
    ]);
    receiver.play(passes('1@0 1@12340'));
    receiver.play(passes('1@13000 1@26000', {chipId: 'B2'}));
    await wait(1000);
    const noorsLap = {
      athlete: 'Noor Aldany',
      latest: '13.00',
      best: '13.00',
      lapSerial: 2,
    };
    expect(onWatch()).toMatchObject(noorsLap);

    const exclusion = {
      kind: 'excludeLap',
      pass: recorder.lapsOf(NOOR.id)[0].pass,
    } as const;
    await recorder.amend(workout.id, addCorrection(exclusion));
    await wait(1000);
    expect(onWatch()).toMatchObject({
      athlete: 'Mara Velden',
      latest: '12.34',
      lapSerial: 2,
    });

    await recorder.amend(workout.id, undoCorrection(exclusion));
    await wait(1000);
    expect(onWatch()).toMatchObject(noorsLap);
  });

  test('gets one message a second in a rush, the last with the last lap', async () => {
    const {receiver, watch, onWatch} = await startSession();
    watch.sent.length = 0;
    for (let lap = 0; lap < 20; lap++) {
      receiver.play(passes(`1@${lap * lap * 2000}`));
      await wait(100);
    }
    expect(watch.sent).toHaveLength(3);
    expect(onWatch()).toMatchObject({latest: '74.00'});
  });

  test('gets a heartbeat during a rest, and nothing after the end', async () => {
    const {recorder, watch} = await startSession();
    await wait(10 * WATCH_HEARTBEAT_MS);
    expect(watch.sent.splice(0)).toHaveLength(11);

    recorder.stop();
    await wait(10 * WATCH_HEARTBEAT_MS);
    expect(watch.sent).toMatchObject([{session: null}]);
  });

  test('is called only after the recorder has taken a lap', async () => {
    const {receiver, recorder, onWatch} = await startSession();
    receiver.play(passes('1@0 1@12340'));
    expect(recorder.lapsOf(MARA.id)).toMatchObject([{lapMs: 12340}]);
    expect(onWatch()).toMatchObject({latest: ''});
  });
});

test('the foreground service runs from Start to Stop, and says how the session goes', async () => {
  const {receiver, recorder, workout, foregroundService} = await startSession();
  receiver.play(passes('1@0 1@12340 1@24900'));
  await wait(1000);
  receiver.dropLink();
  await wait(1000);
  expect(foregroundService.show.mock.calls).toEqual(
    [
      'Timing. No lap yet.',
      'Latest lap 12.56 · Best 12.34',
      'Receiver lost. Move closer, and keep Bluetooth on.',
    ].map(body => [{title: '100 m laps', startedAt: workout.startedAt, body}]),
  );
  expect(foregroundService.stop).not.toHaveBeenCalled();

  recorder.stop();
  await wait(1000);
  expect(foregroundService.stop).toHaveBeenCalledTimes(1);
});
