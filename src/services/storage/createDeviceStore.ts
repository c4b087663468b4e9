import type {Disk} from '../disk';
import type {Unsubscribe} from '../observable';
import {createEmitter, createObservable} from '../observable';
import type {Clock} from '../ports';
import {createSerialQueue} from '../serialQueue';
import {AccountStore} from './AccountStore';
import {MOVING_TO_KEY, storageNameOf} from './keys';
import {Ledger} from './Ledger';
import {moveGuestData} from './moveGuestData';
import {NO_RECORDS} from './RecordTable';
import type {LocalStore} from './types';

/** Acts as the store of whichever account is open. Calls made before one is open wait for it. */
export interface DeviceStore extends LocalStore {
  /** Null is the guest. Resolves when `records` shows that account's. */
  open(
    accountId: string | null,
    options?: {takeGuestData?: boolean},
  ): Promise<void>;
  /** How many records were made without an account. */
  guestRecordCount(): Promise<number>;
  /** Removes an account's data from this device. If it was open, the guest's is opened. */
  erase(accountId: string): Promise<void>;
  /** Hears each `save` and `remove` once it is written, and nothing that sync does. */
  onEdited(listener: () => void): Unsubscribe;
  /** For sync, which keeps to one account whichever is opened meanwhile. */
  ledgerOf(accountId: string): Promise<Ledger>;
}

export function createDeviceStore(disk: Disk, clock: Clock): DeviceStore {
  const records = createObservable(NO_RECORDS);
  const edited = createEmitter<void>();
  const stores = new Map<string | null, AccountStore>();
  const waiting: ((store: AccountStore) => void)[] = [];
  let current: AccountStore | null = null;
  let stopFollowing: Unsubscribe | undefined;
  const enqueue = createSerialQueue();

  function storeOf(accountId: string | null): AccountStore {
    const store =
      stores.get(accountId) ??
      new AccountStore(
        new Ledger(disk.open(storageNameOf(accountId)), clock),
        accountId !== null,
      );
    stores.set(accountId, store);
    return store;
  }

  async function ledgerOf(accountId: string | null): Promise<Ledger> {
    const {loaded, ledger} = storeOf(accountId);
    await loaded;
    return ledger;
  }

  async function switchTo(id: string | null, takeGuestData = false) {
    const store = storeOf(id);
    const movingTo = await disk
      .open(storageNameOf(null))
      .readOne(MOVING_TO_KEY, String);
    if (id !== null && (takeGuestData || movingTo === id)) {
      await moveGuestData(await ledgerOf(null), await ledgerOf(id), id);
    }
    await store.opened;
    stopFollowing?.();
    current = store;
    waiting.splice(0).forEach(act => act(store));
    stopFollowing = store.records.subscribe(records.set);
    records.set(store.records.get());
  }

  const open: DeviceStore['open'] = (accountId, options) =>
    enqueue(() => switchTo(accountId, options?.takeGuestData));

  const using = <T>(act: (store: LocalStore) => Promise<T>): Promise<T> =>
    current
      ? act(current)
      : new Promise(resolve => waiting.push(store => resolve(act(store))));

  return {
    records,
    save: edits => using(store => store.save(edits)).then(edited.emit),
    remove: (kind, id) =>
      using(store => store.remove(kind, id)).then(edited.emit),
    appendDetections: (...added) =>
      using(store => store.appendDetections(...added)),
    loadDetections: (id, options) =>
      using(store => store.loadDetections(id, options)),
    loadCursor: id => using(store => store.loadCursor(id)),
    onEdited: edited.subscribe,
    open,
    ledgerOf,
    guestRecordCount: async () =>
      (await ledgerOf(null)).table.where(() => true).length,
    async erase(accountId) {
      const ledger = await ledgerOf(accountId);
      if (current?.ledger === ledger) {
        await open(null);
      }
      await ledger.erase();
      stores.delete(accountId);
    },
  };
}
