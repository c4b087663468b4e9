import type {WatchMessage} from '../../../domain/watch';
import type {Listener, Observable, Unsubscribe} from '../observable';
import type {KeepAwake} from './device';

/** The phone's end. */
export interface WatchLink {
  /** Returns at once, and never throws: a message that is lost is replaced by the next. */
  send(message: WatchMessage): void;
  /** Whether the latest message that was answered for had reached a watch. */
  reachable: Observable<boolean>;
}

/** All that the watch app needs from the watch. */
export interface WatchPlatform {
  onMessage(listener: Listener<unknown>): Unsubscribe;
  buzz(): void;
  keepAwake: KeepAwake;
}
