import {sendMessage} from 'react-native-wear-connectivity';
import {createObservable} from '../../services/observable';
import type {WatchLink} from '../../services/ports';

export function createWatchLink(): WatchLink {
  const reachable = createObservable(false);
  return {
    reachable,
    send: message =>
      sendMessage(
        message,
        () => reachable.set(true),
        () => reachable.set(false),
      ),
  };
}
