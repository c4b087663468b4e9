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
  let abortController = new AbortController();
  let latest = Promise.resolve();
  let queued: Promise<void> | null = null;

  async function synchronize(signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    queued = null;
    const client = account.client.get();
    const {user} = account.state.get();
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

  function cancel(): void {
    abortController.abort();
    abortController = new AbortController();
    queued = null;
    update({running: false, progress: null, failure: null});
  }

  account.client.subscribe(cancel);
  account.state.subscribe(recallLastSync);
  void recallLastSync();

  return {
    status,
    cancel,
    run() {
      const {signal} = abortController;
      const startSync = (): Promise<void> => synchronize(signal);
      queued ??= latest.then(startSync, startSync);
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
