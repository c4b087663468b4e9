import {createEmitter} from '../../../src/services/observable';
import {perTest} from './perTest';

/** Both ends of the library: what the phone sends arrives at `watchEvents`. */
export const wearable = perTest(() => ({
  /** A hanging watch calls neither callback. */
  watch: 'nearby' as 'nearby' | 'missing' | 'hanging',
  inbox: createEmitter<unknown>(),
}));

// The library casts every whole number to 32 bits.
const toInt32 = (_key: string, value: unknown) =>
  Number.isInteger(value) ? Int32Array.of(value as number)[0] : value;

export function sendMessage(
  message: object,
  onSent: (reply: string) => void,
  onError: (error: string) => void,
) {
  if (wearable.watch === 'nearby') {
    wearable.inbox.emit(
      JSON.parse(JSON.stringify({...message, event: 'message'}), toInt32),
    );
    onSent('message sent to client with nodeID: 1');
  } else if (wearable.watch === 'missing') {
    onError('sendMessage failed. No nearby node found.');
  }
}

export const watchEvents = {
  on: (_event: 'message', listener: (message: unknown) => void) =>
    wearable.inbox.subscribe(listener),
};
