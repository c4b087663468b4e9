import type {SyncInfo} from '../../../domain/model';
import {isWorkout, nameOf, newId, RECORD_KINDS} from '../../../domain/model';
import {inSlices} from '../../../domain/inSlices';
import type {Change, SafeStorage} from '../disk';
import {REFUSAL_MESSAGES} from '../disk';
import type {Clock} from '../ports';
import {batchKeysOf, UnreadableDataError} from './batches';
import {parseEntry, upgrade} from './format';
import {
  FIRST_KEYS_KEY,
  kindOfKey,
  recordKey,
  workoutIdOfBatchKey,
} from './keys';
import {isPending, RecordTable} from './RecordTable';
import type {Edits, Entry} from './types';

/** Few enough to parse between two frames. */
const RECORDS_PER_STEP = 100;
/** A longer list would not fit one value; the launch then reads every key instead. */
const MOST_FIRST_KEYS = 20_000;

export interface Commit {
  put?: readonly Entry[];
  /** A workout takes its detections with it. */
  purge?: readonly Entry[];
  also?: readonly Change[];
}

/** One store's records, in memory and on the device. The user's edits and sync both write here. */
export class Ledger {
  readonly table = new RecordTable();
  /** Shared by the drafts begun since the last push. No server has seen it. */
  private unsentDraftId = newId();
  private firstKeysText: string | null = null;
  private strayBatchKeys: string[] = [];
  private erased = false;

  constructor(
    readonly storage: SafeStorage,
    private readonly clock: Clock,
  ) {}

  /** Reads what the first screen needs, without listing the keys of the whole history. */
  async loadFirst(): Promise<void> {
    await upgrade(this.storage);
    if (this.storage.refusal) {
      return;
    }
    const keys = await this.storage.readOne<string[]>(FIRST_KEYS_KEY, text =>
      JSON.parse(text).filter(kindOfKey),
    );
    this.firstKeysText = keys ? JSON.stringify(keys) : null;
    await (keys ? this.load(keys) : this.loadRest());
  }

  async loadRest(): Promise<void> {
    const stored = await this.storage.keys();
    const held = new Set(this.table.where(() => true).map(keyOf));
    const keys = stored.filter(key => kindOfKey(key) && !held.has(key));
    for (const slice of inSlices(keys, RECORDS_PER_STEP)) {
      await this.load(slice);
    }
    this.strayBatchKeys = stored.filter(key => this.isStrayBatch(key));
  }

  /** Removes what broken-off downloads left. After a complete pull, none of them will resume. */
  takeStrayBatches(): Change[] {
    return this.strayBatchKeys
      .splice(0)
      .filter(key => this.isStrayBatch(key))
      .map(removal);
  }

  /** The sync info of a record after an edit that has to be pushed. */
  pending(before?: SyncInfo): SyncInfo {
    const {id = this.unsentDraftId, edits = 0} = before?.draft ?? {};
    return {
      ...this.local(),
      state: 'pending',
      revision: before?.revision ?? 0,
      draft: {id, edits: edits + 1},
    };
  }

  local(): SyncInfo {
    const updatedAt = this.clock.now();
    return {state: 'local', revision: 0, updatedAt, deleted: false};
  }

  /** Revision 0 does not prove it: the reply to a first push may have been lost. */
  neverLeftDevice({state, revision, draft}: SyncInfo): boolean {
    return (
      state === 'local' || (revision === 0 && draft?.id === this.unsentDraftId)
    );
  }

  /** From now on, the server may know of any record that is pending. */
  closeDraft(): void {
    this.unsentDraftId = newId();
  }

  /** The pending records, once they are on the device: a crash must not unsay what was sent. */
  async takeForPush(): Promise<Entry[]> {
    const entries = this.table.where(isPending);
    this.closeDraft();
    await this.storage.write([]);
    return entries;
  }

  /** Throws rather than let the user believe in a save that would be left unwritten. */
  assertWritable(edits: Edits): void {
    const {refusal} = this.storage;
    if (refusal) {
      throw new Error(REFUSAL_MESSAGES[refusal]);
    }
    for (const kind of RECORD_KINDS) {
      const locked = edits[kind]?.find(({id}) =>
        this.storage.isLocked(recordKey(kind, id)),
      );
      if (locked) {
        throw new UnreadableDataError(`The saved “${nameOf(locked)}”`);
      }
    }
  }

  /** Shows at once, and is written all or none. */
  commit(...parts: Commit[]): Promise<void> {
    if (this.erased) {
      return Promise.resolve();
    }
    const put = parts.flatMap(part => part.put ?? []);
    const purge = parts.flatMap(part => part.purge ?? []);
    const also = parts.flatMap(part => part.also ?? []);
    if (put.length + purge.length === 0) {
      return this.storage.write(also);
    }
    purge.forEach(({kind, record}) => this.table.set(kind, record.id, null));
    put.forEach(({kind, record}) => this.table.set(kind, record.id, record));
    const written = this.storage.write([
      ...purge.flatMap(keysOf).map(removal),
      ...put.map((entry): Change => [
        keyOf(entry),
        JSON.stringify(entry.record),
      ]),
      ...this.firstKeysChange(),
      ...also,
    ]);
    this.table.publish();
    return written;
  }

  /** For good: a sync that is still under way writes nothing afterwards. */
  async erase(): Promise<void> {
    this.erased = true;
    const keys = await this.storage.keys();
    this.storage.unreadable.clear();
    await this.storage.write(keys.map(removal));
  }

  private async load(keys: string[]): Promise<void> {
    const entries = await this.storage.read(keys, parseEntry);
    for (const {kind, record} of entries.values()) {
      if (!this.table.get(kind, record.id)) {
        this.table.set(kind, record.id, record);
      }
    }
  }

  private isStrayBatch(key: string): boolean {
    const id = workoutIdOfBatchKey(key);
    return (
      id !== undefined &&
      !this.table.get('workout', id) &&
      !this.storage.unreadable.has(recordKey('workout', id))
    );
  }

  private firstKeysChange(): Change[] {
    const keys = this.table.firstKeys();
    const before = this.firstKeysText;
    const text = keys.length > MOST_FIRST_KEYS ? null : JSON.stringify(keys);
    this.firstKeysText = text;
    return text === before ? [] : [[FIRST_KEYS_KEY, text]];
  }
}

const keyOf = ({kind, record}: Entry): string => recordKey(kind, record.id);

const keysOf = (entry: Entry): string[] => [
  keyOf(entry),
  ...(isWorkout(entry.record) ? batchKeysOf(entry.record) : []),
];

const removal = (key: string): Change => [key, null];
