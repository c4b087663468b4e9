import type {EventProps, VoiceOptions} from '@mhpdev/react-native-speech';
import Synthesiser from '@mhpdev/react-native-speech';
import type {Speech} from '../../services/ports';

// Ducking lowers music under a call. On iOS it also speaks on a silenced or locked phone.
const VOICE: VoiceOptions = {language: 'en-GB', ducking: true};

// Android reports no end for words that its engine refuses, nor iOS for those a phone call cuts.
const LONGEST_CALL_MS = 15_000;

async function say(words: string): Promise<void> {
  let finish = () => {};
  const finished = new Promise<void>(resolve => (finish = resolve));
  // `speak` resolves as the words are queued, and their end can overtake that answer.
  const queued = Synthesiser.speak(words, VOICE);
  const onEnd = (event: EventProps) => {
    queued.then(id => id === event.id && finish(), finish);
  };

  const timeout = setTimeout(finish, LONGEST_CALL_MS);
  const subscriptions = [
    Synthesiser.onFinish(onEnd),
    Synthesiser.onStopped(onEnd),
    Synthesiser.onError(onEnd),
  ];
  try {
    await Promise.all([queued, finished]);
  } finally {
    clearTimeout(timeout);
    subscriptions.forEach(subscription => subscription.remove());
  }
}

export const speech: Speech = {
  say,
  stop() {
    // It rejects only on a phone without a speech engine, where nothing is being said.
    Synthesiser.stop().catch(() => {});
  },
};
