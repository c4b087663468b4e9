import {voice} from '../support/libraries';
import {browser} from '../support/libraries/browser';
import {speech as phoneSpeech} from '../../src/platform/native/speech';
import {createSpeech} from '../../src/platform/web/speech';
import {settled} from '../support/settled';

const webSpeech = createSpeech()!;

jest.useFakeTimers();

describe.each([
  {
    on: 'a phone',
    speech: phoneSpeech,
    said: () => voice.said,
    finish: (index: number) => voice.end('finish', index),
  },
  {
    on: 'the web',
    speech: webSpeech,
    said: () => browser.utterances.map(({text}) => text),
    finish: (index: number) =>
      browser.utterances[index]!.dispatchEvent(new Event('end')),
  },
])('speech on $on', ({speech, said, finish}) => {
  test('a call is over when its own words have been said', async () => {
    const over: string[] = [];
    for (const words of ['Noor, 12.34', 'Ruben, 12.56']) {
      void speech.say(words).then(() => over.push(words));
    }
    await settled();
    expect(said()).toEqual(['Noor, 12.34', 'Ruben, 12.56']);
    expect(over).toEqual([]);

    finish(0);
    await settled();
    expect(over).toEqual(['Noor, 12.34']);
  });

  test('a call that is cut off is over too', async () => {
    const call = speech.say('Noor, 12.34');
    speech.stop();
    await expect(call).resolves.toBeUndefined();
  });
});

test('a phone that never reports an end does not silence later calls', async () => {
  const call = phoneSpeech.say('Noor, 12.34');
  jest.runAllTimers();
  await call;
  expect(voice.events.eventNames()).toEqual([]);
});

test('a phone without a speech engine says so', async () => {
  voice.hasEngine = false;
  phoneSpeech.stop();
  await expect(phoneSpeech.say('Noor')).rejects.toThrow('engine');
});

test('say rejects in a browser without a speech engine', async () => {
  const result = webSpeech.say('Noor');

  browser.utterances[0].dispatchEvent(
    Object.assign(new Event('error'), {error: 'synthesis-failed'}),
  );

  await expect(result).rejects.toThrow('synthesis-failed');
});

test('a browser uses no voice that would send names to a server', async () => {
  browser.voices = [{lang: 'en-GB', localService: false}];
  await expect(webSpeech.say('Noor')).rejects.toThrow('offline');

  browser.voices.push(
    {lang: 'de-DE', localService: true},
    {lang: 'en-US', localService: true},
  );
  void webSpeech.say('Noor');
  expect(browser.utterances).toMatchObject([{lang: 'en-US'}]);
});
