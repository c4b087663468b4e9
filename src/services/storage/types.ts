import type {
  AnyRecord,
  Detection,
  RecordKind,
  RecordTypes,
  Stored,
} from '../../../domain/model';
import type {Observable} from '../observable';
import type {ReceiverCursor} from '../ports';

/**
 * Records without the deleted ones: workouts newest first, the rest by name. A team lists only
 * athletes who exist, so it may be empty.
 */
export type RecordLists = {
  [Kind in RecordKind]: readonly Stored<RecordTypes[Kind]>[];
};

export interface RecordsSnapshot extends RecordLists {
  /** `recent` is the whole library, a running workout and the newest ones; older ones follow. */
  loaded: 'nothing' | 'recent' | 'all';
  /** Records that wait to be pushed, deleted ones too. */
  pendingCount: number;
}

export interface Entry {
  kind: RecordKind;
  record: Stored<AnyRecord>;
}

export type Edits = {[Kind in RecordKind]?: RecordTypes[Kind][]} & {
  /** All the detections of new workouts, by workout id. */
  detections?: Record<string, readonly Detection[]>;
  /**
   * The edited records as the user saw them, where a sync may have come in between, as under an
   * open form. If one has changed or gone since, that stands, and its edit is saved as a copy.
   */
  basedOn?: readonly AnyRecord[];
};

/**
 * One account's data on this device. A change shows in `records` at once. Its promise resolves
 * when it is written: a failed write is told to the user and retried, and rejects nothing.
 */
export interface LocalStore {
  records: Observable<RecordsSnapshot>;
  /**
   * Adds or replaces records, all or none, and keeps `detectionCount` true. Rejects, with words
   * for the user, if the store is refused or the device would not read a record being replaced.
   */
  save(edits: Edits): Promise<void>;
  remove(kind: RecordKind, id: string): Promise<void>;
  /** Adds to a running workout. The cursor is written in the same step as the detections. */
  appendDetections(
    workoutId: string,
    detections: readonly Detection[],
    cursor: ReceiverCursor,
  ): Promise<void>;
  /**
   * All that can be read, in the order they were added. `final` is for what will be kept or sent:
   * it rejects with UnreadableDataError while a sync or a launch may bring back the rest.
   */
  loadDetections(
    workoutId: string,
    options?: {final?: boolean},
  ): Promise<Detection[]>;
  loadCursor(workoutId: string): Promise<ReceiverCursor | null>;
}
