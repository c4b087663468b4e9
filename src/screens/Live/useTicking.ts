import {useEffect, useEffectEvent, useReducer} from 'react';
import {AppState} from 'react-native';
import {shallowEqual} from 'react-redux';

const TICK_MS = 200;

// One timer for every clock on screen, so that those which change share a frame.
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function notifyListeners(): void {
  // Timers keep firing in the background during a session, where rendering wastes battery.
  if (AppState.currentState !== 'background') {
    listeners.forEach(tick => tick());
  }
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(notifyListeners, TICK_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** A value that changes as time passes. Its component is drawn again only when it does. */
export function useTicking<Value>(read: () => Value): Value {
  const value = read();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const tick = useEffectEvent(() => shallowEqual(read(), value) || redraw());
  useEffect(() => subscribe(() => tick()), []);
  return value;
}
