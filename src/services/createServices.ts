import type {Disk} from './disk';
import {createDisk} from './disk';
import type {Platform} from './ports';

/** The app's long-lived parts. Containers and hooks reach them through `useServices`. */
export interface Services {
  platform: Platform;
  disk: Disk;
}

export function createServices(platform: Platform): Services {
  const disk = createDisk(platform);
  return {
    platform,
    disk,
  };
}
