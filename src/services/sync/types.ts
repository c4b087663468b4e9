import type {ErrorCode} from '../../../domain/api';
import type {RecordKind} from '../../../domain/model';
import type {Observable} from '../observable';

export interface SyncProgress {
  /** `push` and `pull` count records; `upload` and `download` one large workout's batches. */
  phase: 'push' | 'upload' | 'pull' | 'download';
  done: number;
  total: number;
}

export interface SyncFailure {
  /** `storage` is this device failing to read or write. */
  code: ErrorCode | 'storage';
  /** Fit to show to the user. */
  message: string;
}

export interface SyncStatus {
  running: boolean;
  /** Null while there is nothing to count. */
  progress: SyncProgress | null;
  /** Unix milliseconds of this account's last complete sync on this device. */
  lastSyncAt: number | null;
  /** Why the last sync stopped. Null again after one completes. */
  failure: SyncFailure | null;
}

export interface Sync {
  status: Observable<SyncStatus>;
  /**
   * Pushes, then pulls; without an account it does nothing. Calls made during a sync share one
   * that follows it. Rejects with an error like `status.failure`, and leaves retries to the caller.
   */
  run(): Promise<void>;
  /** Aborts the running sync and skips the queued one. The next `run` resumes their work. */
  cancel(): void;
  /** Clears a record's conflict. A refused record becomes pending again. */
  markSeen(kind: RecordKind, id: string): Promise<void>;
}
