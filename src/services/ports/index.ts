import type {
  Clock,
  ForegroundService,
  KeepAwake,
  Permissions,
  Speech,
} from './device';
import type {Files} from './files';
import type {Network} from './network';
import type {Notifier} from './notifier';
import type {Receiver} from './receiver';
import type {Keystore, KeyValueStorage} from './storage';
import type {WatchLink} from './watch';

/** All that the app needs from a device. A port is absent where the device lacks it. */
export interface Platform {
  clock: Clock;
  files: Files;
  keepAwake: KeepAwake;
  network: Network;
  notifier: Notifier;
  permissions: Permissions;
  /** Each name is a store of its own. */
  openStorage(name: string): KeyValueStorage;
  /** Absent in a browser, where a cookie holds the refresh token. */
  keystore?: Keystore;
  /** Absent in a browser without Web Bluetooth. */
  receiver?: Receiver;
  speech?: Speech;
  /** Android only, like `watch`. iOS wakes the app for each Bluetooth event. */
  foregroundService?: ForegroundService;
  watch?: WatchLink;
}

export type * from './device';
export type * from './files';
export type * from './network';
export type * from './notifier';
export type * from './receiver';
export type * from './storage';
export type * from './transport';
export type * from './watch';
