import {createDisk} from '../../src/services/disk';
import {createDeviceStore} from '../../src/services/storage';
import type {MemoryDisk} from './MemoryDisk';
import {settled} from './settled';
import {createTestClock} from './standIns';

/** Kills the app, if it runs on this device, and starts its store with everything read. */
export async function launchStore(
  memory: MemoryDisk,
  accountId: string | null = null,
  clock: {now(): number} = createTestClock(),
) {
  memory.kill();
  const disk = createDisk({openStorage: memory.mount()});
  const store = createDeviceStore(disk, clock);
  await store.open(accountId);
  await settled();
  return {...store, health: disk.health};
}

/** Whether the app was killed at the nth write, before `act` and all that follows it were done. */
export const diesDuring = (
  memory: MemoryDisk,
  nth: number,
  act: () => Promise<unknown>,
) =>
  Promise.race([
    memory.dieAtWrite(nth).then(() => true),
    act()
      .then(settled)
      .then(() => false),
  ]);
