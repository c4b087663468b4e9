import type {TimeFormat} from '../../domain/model';
import {createServices} from '../../src/services/createServices';
import {createObservable} from '../../src/services/observable';
import {callFinishes} from '../../src/services/voice';
import {spokenTime} from '../../src/services/voice/spokenTime';
import {anAthlete, anExercise, passes} from '../support/builders';
import {createTestPlatform} from '../support/createTestPlatform';
import {settled} from '../support/settled';

/** Ada, Ben and Cleo have started their laps. Each call lasts until the test ends it. */
async function trackside(exercise = anExercise({mode: 'lap'})) {
  const said: string[] = [];
  let call = {end() {}, fail() {}};
  const speech = {
    say: (words: string) =>
      new Promise<void>((end, fail) => {
        said.push(words);
        call = {end, fail};
      }),
    stop: jest.fn(() => call.end()),
  };
  const platform = createTestPlatform({speech});
  const services = createServices(platform);
  const isOn = createObservable(true);
  callFinishes(services, {
    isOn,
    timeFormat: createObservable<TimeFormat>('ss.hh'),
  });
  await platform.receiver.connect();
  await settled();

  const athletes = ['Ada', 'Ben', 'Cleo'].map(name =>
    anAthlete({name, chipId: name[0]}),
  );
  services.recorder.start({exercise, team: null, athletes});
  const pass = (chipId: string, tMs: number) =>
    platform.receiver.play(passes(`1@${tMs}`, {chipId}));
  [...'ABC'].forEach(chipId => pass(chipId, 0));

  const finishCall = (how: 'end' | 'fail' = 'end') => {
    call[how]();
    return settled();
  };
  return {...platform, ...services, isOn, said, pass, finishCall};
}

test('each finish is called with name and time, one after another', async () => {
  const {said, pass, finishCall} = await trackside();
  pass('A', 12_340);
  pass('B', 12_550);
  expect(said).toEqual(['Ada, 12.34']);
  await finishCall();
  expect(said).toEqual(['Ada, 12.34', 'Ben, 12.56']);
});

test('in split mode the call is the split, as on the screen', async () => {
  const {said, pass, finishCall} = await trackside(anExercise({mode: 'split'}));
  pass('A', 12_340);
  await finishCall();
  pass('A', 24_900);
  expect(said).toEqual(['Ada, 12.34', 'Ada, 24.90']);
});

test('a call that has waited too long is dropped', async () => {
  const {said, pass, finishCall, clock} = await trackside();
  pass('A', 12_000);
  pass('B', 12_500);
  clock.advance(6500);
  pass('C', 19_000);
  await finishCall();
  await finishCall();
  expect(said).toEqual(['Ada, 12.00', 'Cleo, 19.00']);
});

test('an athlete’s newer lap replaces the one that waits', async () => {
  const {said, pass, finishCall} = await trackside();
  pass('A', 2000);
  pass('B', 2100);
  pass('B', 4300);
  await finishCall();
  await finishCall();
  expect(said).toEqual(['Ada, 2.00', 'Ben, 2.20']);
});

test('laps that were run while the link was down are not called', async () => {
  const {said, pass, receiver} = await trackside();
  receiver.dropLink();
  pass('A', 12_000);
  receiver.setClock(60_000);
  receiver.restoreLink();
  expect(said).toEqual([]);
});

test('switching the voice off cuts the call short, and nothing follows', async () => {
  const {said, pass, isOn, speech} = await trackside();
  pass('A', 12_000);
  pass('B', 12_500);
  isOn.set(false);
  await settled();
  pass('C', 13_000);
  expect(speech.stop).toHaveBeenCalledTimes(1);
  expect(said).toEqual(['Ada, 12.00']);
});

test('nothing is called after Stop', async () => {
  const {said, pass, recorder, finishCall} = await trackside();
  pass('A', 12_000);
  pass('B', 12_500);
  recorder.stop();
  await finishCall();
  expect(said).toEqual(['Ada, 12.00']);
});

test('a call that fails does not silence the next', async () => {
  const {said, pass, finishCall} = await trackside();
  pass('A', 12_000);
  pass('B', 12_500);
  await finishCall('fail');
  expect(said).toEqual(['Ada, 12.00', 'Ben, 12.50']);
});

test.each([
  [72_340, 'ss.hh', '72.34'],
  [9030, 'mm:ss.hh', '9.04'],
  [59_990, 'mm:ss.hh', '1 minute 0.00'],
  [3_725_500, 'mm:ss.hh', '1 hour 2 minutes 5.50'],
] as const)('%d ms as %s is said "%s"', (timeMs, format, words) => {
  expect(spokenTime(timeMs, format, 20)).toBe(words);
});
