import type {
  MutableObservable,
  Observable,
} from '../../src/services/observable';
import {createEmitter, createObservable} from '../../src/services/observable';
import type {WatchLink, WatchPlatform} from '../../src/services/ports';

/** The phone's link, and in `wrist` the watch at its other end. */
export interface SimulatedWatch extends WatchLink {
  reachable: MutableObservable<boolean>;
  buzzes: Observable<number>;
  wrist: WatchPlatform;
}

export function createSimulatedWatch(): SimulatedWatch {
  const messages = createEmitter<unknown>();
  const reachable = createObservable(true);
  const buzzes = createObservable(0);
  return {
    reachable,
    buzzes,
    send(message) {
      if (reachable.get()) {
        messages.emit(message);
      }
    },
    wrist: {
      onMessage: messages.subscribe,
      buzz: () => buzzes.set(buzzes.get() + 1),
      keepAwake: {hold: () => () => {}},
    },
  };
}
