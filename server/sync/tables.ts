import type {Generated} from 'kysely';
import type {Draft, RecordKind} from '../../domain/model';

/** What became of a draft that was accepted. */
export interface Receipt extends Draft {
  revision: number;
  chipTaken?: boolean;
}

export interface RecordRow {
  owner_id: string;
  id: string;
  kind: RecordKind;
  revision: number;
  created_revision: number;
  updated_at: Date;
  /** JSON as text, since jsonb refuses a NUL or half an emoji. Null in a tombstone. */
  data: string | null;
  chip_id: string | null;
  detection_count: number;
  /** The latest first. */
  receipts: Receipt[];
}

/** No foreign key ties it to its workout, since a large one's batches arrive first. */
export interface BatchRow {
  owner_id: string;
  workout_id: string;
  index: number;
  /** 0 for a lost batch that was sent ahead, which fits any place. */
  detection_count: number;
  packed: string;
}

export interface SyncTables {
  sync_counters: {
    owner_id: string;
    revision: number;
    /** The total size of the owner's `records.data` and `detection_batches.packed`. */
    stored_bytes: Generated<number>;
  };
  /** The revisions that each push was given. */
  revision_spans: {owner_id: string; first: number; last: number};
  records: RecordRow;
  detection_batches: BatchRow;
  /** One row for each workout whose batches were uploaded before its record. */
  uploads: {owner_id: string; workout_id: string; expires_at: Date};
}
