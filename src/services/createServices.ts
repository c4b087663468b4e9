import type {Disk} from './disk';
import {createDisk} from './disk';
import type {Platform} from './ports';
import type {DeviceStore} from './storage';
import {createDeviceStore} from './storage';

/** The app's long-lived parts. Containers and hooks reach them through `useServices`. */
export interface Services {
  platform: Platform;
  disk: Disk;
  store: DeviceStore;
}

export function createServices(platform: Platform): Services {
  const disk = createDisk(platform);
  const store = createDeviceStore(disk, platform.clock);
  void store.open(null);
  return {
    platform,
    disk,
    store,
  };
}
