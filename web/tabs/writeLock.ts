import type {KeyValueStorage} from '../../src/services/ports';

const NAME = 'lapbeam.writer';

/** The right to write to the storage that all tabs share. It is held until the page goes. */
export interface WriteLock {
  /** Resolves if another tab takes it by force, as it does from a frozen one. */
  lost: Promise<void>;
  /** Once the lock is lost, this storage's writes wait for ever. */
  guard(storage: KeyValueStorage): KeyValueStorage;
}

const forEver = new Promise<never>(() => {});

/** False on plain HTTP, except on localhost, and where the user has blocked the site's storage. */
export const hasLocks = (): Promise<boolean> =>
  holderId().then(
    () => true,
    () => false,
  );

async function holderId(): Promise<string | undefined> {
  const {held} = await navigator.locks.query();
  return held?.find(({name}) => name === NAME)?.clientId;
}

/** A tab that thaws may run its timers before it hears of the loss, so each write looks first. */
function guarded(storage: KeyValueStorage, ownId?: string): KeyValueStorage {
  const ifHeld = async (write: () => Promise<void>): Promise<void> =>
    (await holderId()) === ownId ? write() : forEver;
  return {
    ...storage,
    setMany: entries => ifHeld(() => storage.setMany(entries)),
    removeMany: keys => ifHeld(() => storage.removeMany(keys)),
  };
}

/** Null if the request is aborted, or if it was `ifAvailable` and another tab holds the lock. */
export function requestWriteLock(
  options: LockOptions,
): Promise<WriteLock | null> {
  return new Promise(resolve => {
    const hold = async (granted: Lock | null): Promise<void> => {
      if (granted) {
        const ownId = await holderId();
        resolve({lost, guard: storage => guarded(storage, ownId)});
        await forEver;
      }
    };
    const giveUp = (): void => resolve(null);
    const lost: Promise<void> = navigator.locks
      .request(NAME, options, hold)
      .then(giveUp, giveUp);
  });
}
