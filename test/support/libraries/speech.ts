import {EventEmitter} from 'node:events';
import {perTest} from './perTest';

export const voice = perTest(() => ({
  hasEngine: true,
  said: [] as string[],
  events: new EventEmitter(),
  end(how: 'finish' | 'stopped' | 'error', index: number) {
    this.events.emit(how, {id: `utterance-${index}`});
  },
}));

const on = (event: string) => (listener: () => void) => {
  voice.events.on(event, listener);
  return {remove: () => voice.events.off(event, listener)};
};

function startEngine() {
  if (!voice.hasEngine) {
    throw new Error('Failed to initialize TTS engine');
  }
}

export default {
  /** Resolves when the words are queued, not when they have been said. */
  async speak(words: string) {
    startEngine();
    return `utterance-${voice.said.push(words) - 1}`;
  },
  async stop() {
    startEngine();
    voice.end('stopped', voice.said.length - 1);
  },
  onFinish: on('finish'),
  onStopped: on('stopped'),
  onError: on('error'),
};
