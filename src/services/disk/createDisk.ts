import type {Observable} from '../observable';
import {createObservable} from '../observable';
import type {Platform} from '../ports';
import type {Refusal} from './SafeStorage';
import {SafeStorage} from './SafeStorage';
import type {WriteState} from './WriteQueue';

export interface StorageHealth {
  /** While not `ok`, changes wait in memory and are retried. */
  writes: WriteState;
  /** Stored values that could not be read. They are kept. */
  unreadableCount: number;
  /** Set when a storage cannot be used at all: nothing is read from it or written to it. */
  refusal: Refusal | null;
}

/** Everything that the app keeps on the device goes through here. */
export interface Disk {
  health: Observable<StorageHealth>;
  /** The same name gives the same object. */
  open(name: string): SafeStorage;
  /** Tries any waiting write now, and resolves when all are done. */
  flush(): Promise<void>;
}

function healthOf(storages: SafeStorage[]): StorageHealth {
  return {
    writes: storages.find(each => each.writeState !== 'ok')?.writeState ?? 'ok',
    unreadableCount: storages.reduce(
      (count, {unreadable}) => count + unreadable.size,
      0,
    ),
    refusal: storages.find(each => each.refusal)?.refusal ?? null,
  };
}

export function createDisk(platform: Pick<Platform, 'openStorage'>): Disk {
  const storages = new Map<string, SafeStorage>();
  const health = createObservable(healthOf([]));
  const review = (): void => {
    const present = healthOf([...storages.values()]);
    if (JSON.stringify(present) !== JSON.stringify(health.get())) {
      health.set(present);
    }
  };
  return {
    health,
    open(name) {
      const storage =
        storages.get(name) ??
        new SafeStorage(platform.openStorage(name), review);
      storages.set(name, storage);
      return storage;
    },
    async flush() {
      await Promise.all([...storages.values()].map(each => each.write([])));
    },
  };
}
