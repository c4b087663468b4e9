import type {Speech} from '../../services/ports';

/** The error codes that `speechSynthesis.cancel()` causes. */
const CANCELLATION_ERRORS: SpeechSynthesisErrorCode[] = [
  'canceled',
  'interrupted',
];

/** Null leaves the choice to a browser that lists no voices, which then uses the system's. */
function chooseVoice(): SpeechSynthesisVoice | null {
  const voices = speechSynthesis.getVoices();
  // The other voices send the words, athletes' names among them, to a server.
  const local = voices.filter(voice => voice.localService);
  if (voices.length > 0 && local.length === 0) {
    throw new Error('This browser has no voice that works offline.');
  }
  return (
    local.find(({lang}) => /^en[-_]GB/i.test(lang)) ??
    local.find(({lang}) => lang.startsWith('en')) ??
    local[0] ??
    null
  );
}

export function createSpeech(): Speech | undefined {
  if (!('speechSynthesis' in window)) {
    return undefined;
  }
  // Chromium starts to load its voices when they are first asked for.
  speechSynthesis.getVoices();

  return {
    say: words =>
      new Promise((resolve, reject) => {
        const utterance = new SpeechSynthesisUtterance(words);
        utterance.voice = chooseVoice();
        utterance.lang = utterance.voice?.lang ?? 'en-GB';
        utterance.addEventListener('end', () => resolve());
        utterance.addEventListener('error', ({error}) => {
          if (CANCELLATION_ERRORS.includes(error)) {
            resolve();
          } else {
            reject(new Error(`Speech synthesis failed: ${error}`));
          }
        });
        speechSynthesis.speak(utterance);
      }),
    stop: () => speechSynthesis.cancel(),
  };
}
