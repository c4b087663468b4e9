import type {MutableObservable} from '../../src/services/observable';
import {createObservable} from '../../src/services/observable';

/** Long enough for a reload or a change of tab. Tomorrow starts afresh. */
const KEPT_MS = 60_000;

/** Keeps what `read` gives as the page goes, and returns what the page before it kept. */
export function acrossReloads<T>(name: string, read: () => T): T | undefined {
  const key = `lapbeam.dev.${name}`;
  const kept: {value: T; at: number} | null = JSON.parse(
    localStorage.getItem(key) ?? 'null',
  );
  // After a crash, a receiver must come back restarted, and not as it was some time ago.
  localStorage.removeItem(key);
  window.addEventListener('pagehide', () =>
    localStorage.setItem(key, JSON.stringify({value: read(), at: Date.now()})),
  );
  return kept && Date.now() - kept.at < KEPT_MS ? kept.value : undefined;
}

export function keptObservable<T>(
  name: string,
  initial: T,
): MutableObservable<T> {
  const value = createObservable(initial);
  value.set(acrossReloads(name, value.get) ?? initial);
  return value;
}
