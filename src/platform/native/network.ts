import NetInfo from '@react-native-community/netinfo';
import {createObservable} from '../../services/observable';
import type {Network} from '../../services/ports';

export function createNetwork(serverUrl: string): Network {
  const origin = serverUrl.replace(/\/$/, '');
  const online = createObservable(true);

  // Left on, the library's probe calls a Google host every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  // Null is "not known yet", and a call to the server is then the quickest way to know.
  NetInfo.addEventListener(({isConnected}) => online.set(isConnected ?? true));

  return {
    online,
    // Tokens belong in the keystore, so the phone's cookie jar is left out.
    request: (path, init) =>
      fetch(origin + path, {...init, credentials: 'omit'}),
  };
}
