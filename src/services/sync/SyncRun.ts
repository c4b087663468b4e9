import type {SyncApi} from '../api/sync.api';
import {REFUSAL_MESSAGES} from '../disk';
import {kindOfKey, PULL_CURSOR_KEY} from '../storage/keys';
import type {Commit, Ledger} from '../storage/Ledger';
import type {SyncProgress} from './types';

export class SyncStorageError extends Error {
  override readonly name = 'SyncStorageError';
  readonly code = 'storage';
}

const CANNOT_WRITE =
  'Lapbeam cannot save on this device just now. Free some space, and sync will carry on.';

interface StoredCursor {
  since: string | null;
  unreadable: string;
}

/** What the phases of one sync share. */
export class SyncRun {
  since: string | null = null;

  constructor(
    readonly api: SyncApi,
    readonly ledger: Ledger,
    readonly report: (progress: SyncProgress) => void,
  ) {}

  async begin(): Promise<void> {
    const {storage} = this.ledger;
    if (storage.refusal) {
      throw new SyncStorageError(REFUSAL_MESSAGES[storage.refusal]);
    }
    const stored = await storage.readOne<StoredCursor>(PULL_CURSOR_KEY, text =>
      JSON.parse(text),
    );
    // Newly damaged records start the pull over, which brings back those that the server has.
    this.since = stored?.unreadable === this.unreadable() ? stored.since : null;
  }

  /** The cursor is written with the data that it stands for, and so never ahead of it. */
  commit(commits: Commit[], since = this.since): Promise<void> {
    const written = this.ledger.commit(...commits);
    if (since === this.since) {
      return this.orFail(written);
    }
    this.since = since;
    const cursor: StoredCursor = {since, unreadable: this.unreadable()};
    return this.orFail(
      this.ledger.commit({also: [[PULL_CURSOR_KEY, JSON.stringify(cursor)]]}),
    );
  }

  /** A failing write is retried for ever. A sync does not wait for that, but says so. */
  orFail<T>(writing: Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      const stopWatching = this.ledger.storage.onWriteFailure(() => {
        stopWatching();
        reject(new SyncStorageError(CANNOT_WRITE));
      });
      writing.then(resolve, reject).finally(stopWatching);
    });
  }

  private unreadable(): string {
    return [...this.ledger.storage.unreadable.keys()]
      .filter(kindOfKey)
      .sort()
      .join();
  }
}
