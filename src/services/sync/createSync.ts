import {ApiError} from '../../../domain/api';
import type {Account} from '../account/types';
import {syncApi} from '../api/sync.api';
import {createObservable} from '../observable';
import type {Clock} from '../ports';
import type {DeviceStore} from '../storage';
import {restate} from '../storage/copies';
import {LAST_SYNC_KEY} from '../storage/keys';
import {pull} from './pull';
import {push} from './push';
import {SyncRun, SyncStorageError} from './SyncRun';
import {repair} from './transfer';
import type {Sync, SyncFailure, SyncStatus} from './types';

interface SyncParts {
  account: Pick<Account, 'state' | 'client'>;
  store: DeviceStore;
  clock: Clock;
}

const IDLE: SyncStatus = {
  running: false,
  progress: null,
  lastSyncAt: null,
  failure: null,
};

const failureOf = (error: unknown): SyncFailure =>
  error instanceof ApiError || error instanceof SyncStorageError
    ? {code: error.code, message: error.message}
    : {code: 'internal', message: 'Sync stopped unexpectedly. Try again.'};

export function createSync({account, store, clock}: SyncParts): Sync {
  const status = createObservable(IDLE);
  const update = (changes: Partial<SyncStatus>): void =>
    status.set({...status.get(), ...changes});
  /** Ends with the account's client, and with it any sync under way. */
  let tenure = new AbortController();
  let latest = Promise.resolve();
  let queued: Promise<void> | null = null;

  async function synchronize(): Promise<void> {
    queued = null;
    const [client, {user}, {signal}] = [
      account.client.get(),
      account.state.get(),
      tenure,
    ];
    if (!client || !user) {
      return;
    }
    const tell: typeof update = changes => signal.aborted || update(changes);
    tell({running: true});
    try {
      const ledger = await store.ledgerOf(user.id);
      const run = new SyncRun(syncApi(client, signal), ledger, progress =>
        tell({progress}),
      );
      await run.begin();
      await repair(run);
      await push(run);
      if ((await pull(run)).serverLostData) {
        await push(run);
      }
      await run.commit([{also: ledger.takeStrayBatches()}]);
      const lastSyncAt = clock.now();
      void ledger.commit({also: [[LAST_SYNC_KEY, String(lastSyncAt)]]});
      tell({...IDLE, lastSyncAt});
    } catch (error) {
      tell({running: false, progress: null, failure: failureOf(error)});
      throw error;
    }
  }

  async function recallLastSync(): Promise<void> {
    const state = account.state.get();
    const ledger = state.user && (await store.ledgerOf(state.user.id));
    const lastSyncAt = await ledger?.storage.readOne(LAST_SYNC_KEY, Number);
    if (state === account.state.get()) {
      update({lastSyncAt: lastSyncAt || null});
    }
  }

  account.client.subscribe(() => {
    tenure.abort();
    tenure = new AbortController();
    update({running: false, progress: null, failure: null});
  });
  account.state.subscribe(recallLastSync);
  void recallLastSync();

  return {
    status,
    run() {
      queued ??= latest.then(synchronize, synchronize);
      latest = queued;
      return latest;
    },
    async markSeen(kind, id) {
      const {user} = account.state.get();
      const ledger = user && (await store.ledgerOf(user.id));
      const record = ledger?.table.get(kind, id);
      if (record?.sync.conflict) {
        const state = record.sync.draft ? 'pending' : 'synced';
        await ledger?.commit(
          restate({kind, record}, {state, conflict: undefined}),
        );
      }
    },
  };
}
