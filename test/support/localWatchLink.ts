import type {WatchMessage} from '../../domain/watch';
import {createEmitter, createObservable} from '../../src/services/observable';
import {createTestKeepAwake} from './standIns';

/** A `WatchLink` for the phone, and in `wrist` the `WatchPlatform` at its other end. */
export function createLocalWatchLink() {
  const {emit, subscribe} = createEmitter<unknown>();
  const sent: WatchMessage[] = [];
  const reachable = createObservable(true);
  return {
    sent,
    reachable,
    send(message: WatchMessage) {
      sent.push(message);
      if (reachable.get()) {
        emit(JSON.parse(JSON.stringify(message)));
      }
    },
    wrist: {
      onMessage: subscribe,
      buzz: jest.fn(),
      keepAwake: createTestKeepAwake(),
    },
  };
}
