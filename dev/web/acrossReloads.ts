import type {MutableObservable} from '../../src/services/observable';
import {createObservable} from '../../src/services/observable';

/** Keeps what `read` gives as the page goes, and returns what the tab's previous page kept. */
export function acrossReloads<T>(name: string, read: () => T): T | undefined {
  const key = `lapbeam.dev.${name}`;
  const kept = sessionStorage.getItem(key);
  // After a crash, a receiver must come back restarted, and not as it was some time ago.
  sessionStorage.removeItem(key);
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(key, JSON.stringify(read())),
  );
  return kept === null ? undefined : JSON.parse(kept);
}

export function keptObservable<T>(
  name: string,
  initial: T,
): MutableObservable<T> {
  const value = createObservable(initial);
  value.set(acrossReloads(name, value.get) ?? initial);
  return value;
}
