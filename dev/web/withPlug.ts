import type {Observable} from '../../src/services/observable';
import {createObservable} from '../../src/services/observable';
import type {Network} from '../../src/services/ports';

/** The real network, cut off while `plugged` is false. */
export function withPlug(
  network: Network,
  plugged: Observable<boolean>,
): Network {
  const isOnline = (): boolean => plugged.get() && network.online.get();
  const online = createObservable(isOnline());
  plugged.subscribe(() => online.set(isOnline()));
  network.online.subscribe(() => online.set(isOnline()));
  return {
    online,
    request: (path, init) =>
      plugged.get()
        ? network.request(path, init)
        : Promise.reject(new TypeError('Failed to fetch')),
  };
}
