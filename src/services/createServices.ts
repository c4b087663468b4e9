import type {Account} from './account';
import {createAccount} from './account';
import {createApiClient} from './api/client';
import type {SupportApi} from './api/support.api';
import {supportApi} from './api/support.api';
import type {Disk} from './disk';
import {createDisk} from './disk';
import type {Platform} from './ports';
import type {Inbox, Sharing} from './sharing';
import {createInbox, createSharing} from './sharing';
import {keepLastReceiver} from './receiver';
import type {Recorder} from './recorder';
import {createRecorder} from './recorder';
import type {DeviceStore} from './storage';
import {createDeviceStore} from './storage';
import type {Sync} from './sync';
import {createSync} from './sync';

/** The app's long-lived parts. Containers and hooks reach them through `useServices`. */
export interface Services {
  platform: Platform;
  disk: Disk;
  store: DeviceStore;
  recorder: Recorder;
  account: Account;
  inbox: Inbox;
  sharing: Sharing;
  sync: Sync;
  support: SupportApi;
}

export function createServices(platform: Platform): Services {
  const disk = createDisk(platform);
  const store = createDeviceStore(disk, platform.clock);
  const account = createAccount(platform, disk, store);
  const inbox = createInbox(account, platform.notifier, disk);
  if (platform.receiver) {
    keepLastReceiver(platform.receiver, disk.open('preferences'));
  }
  const recorder = createRecorder({...platform, disk, store});
  return {
    platform,
    disk,
    store,
    recorder,
    account,
    inbox,
    sharing: createSharing(account, store),
    sync: createSync({account, store, clock: platform.clock}),
    support: supportApi(createApiClient(platform.network)),
  };
}
