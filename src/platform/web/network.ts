import {createObservable} from '../../services/observable';
import type {Network} from '../../services/ports';

export function createNetwork(): Network {
  const online = createObservable(navigator.onLine);
  window.addEventListener('online', () => online.set(true));
  window.addEventListener('offline', () => online.set(false));

  // The server that serves the page serves the API too.
  return {online, request: (path, init) => fetch(path, init)};
}
