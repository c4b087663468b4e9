import {derivedId} from '../../../domain/model';
import {inSlices} from '../../../domain/inSlices';
import type {Unsubscribe} from '../observable';
import type {KeyValueStorage} from '../ports';
import type {Change} from './journal';
import {
  JOURNAL_KEY,
  journalPageKeys,
  KEYS_PER_CALL,
  writeAtomically,
} from './journal';
import type {WriteState} from './WriteQueue';
import {WriteQueue} from './WriteQueue';

/** Why a whole storage is left untouched. */
export type Refusal = 'cannotOpen' | 'newerFormat';

export const REFUSAL_MESSAGES: Record<Refusal, string> = {
  cannotOpen:
    'Lapbeam cannot open its data on this device, so nothing can be saved. Close Lapbeam and open it again.',
  newerFormat:
    'A newer version of Lapbeam saved the data on this device. Update Lapbeam to use it.',
};

/** Throws if the text is not what it should be. */
export type Parse<T> = (text: string, key: string) => T;

/** A named storage whose writes are atomic and retried, and which destroys nothing unread. */
export class SafeStorage {
  /** Each key with its damaged text, or with null where the device gave none. */
  readonly unreadable = new Map<string, string | null>();
  refusal: Refusal | null = null;
  private readonly queue: WriteQueue;
  private readonly recovered: Promise<void>;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onHealthChange: () => void,
  ) {
    this.queue = new WriteQueue(changes => writeAtomically(storage, changes));
    this.queue.state.subscribe(onHealthChange);
    this.recovered = this.finishInterruptedWrite();
  }

  get writeState(): WriteState {
    return this.queue.state.get();
  }

  /** The device would not read this key when last asked, so nothing is written to it. */
  isLocked(key: string): boolean {
    return this.unreadable.get(key) === null;
  }

  /** Hears every attempt that fails, retries too. */
  onWriteFailure(listener: () => void): Unsubscribe {
    return this.queue.failures.subscribe(listener);
  }

  /** May include keys that hold nothing. */
  async keys(): Promise<string[]> {
    await this.recovered;
    const unwritten = this.queue.unwrittenKeys();
    const stored = await this.storage
      .getAllKeys()
      .catch(() => this.storage.getAllKeys())
      .catch(() => this.refuse('cannotOpen'));
    return stored && !this.refusal
      ? [...new Set([...stored, ...unwritten])]
      : [];
  }

  /** A key that holds nothing is left out, and so is an unreadable one, which is reported. */
  async read<T>(keys: string[], parse: Parse<T>): Promise<Map<string, T>> {
    await this.recovered;
    return this.readNow(keys, parse);
  }

  async readOne<T>(key: string, parse: Parse<T>): Promise<T | undefined> {
    return (await this.read([key], parse)).get(key);
  }

  /**
   * Read a key before writing it. Damaged text is moved aside in the same step, and a key that
   * the device would not read is left alone, since it may read well at the next launch.
   */
  write(changes: readonly Change[]): Promise<void> {
    return this.queue.add(
      this.refusal ? [] : changes.flatMap(change => this.guarded(change)),
    );
  }

  /** For a key that ought to hold something: it counts as damaged, unless it is unreadable already. */
  reportMissing(key: string): void {
    if (!this.unreadable.has(key)) {
      this.unreadable.set(key, '');
      this.onHealthChange();
    }
  }

  refuse(refusal: Refusal): void {
    this.refusal ??= refusal;
    this.onHealthChange();
  }

  private guarded(change: Change): Change[] {
    const [key] = change;
    const damaged = this.unreadable.get(key);
    if (damaged === undefined) {
      return [change];
    }
    if (damaged === null) {
      return [];
    }
    this.unreadable.delete(key);
    this.onHealthChange();
    return [[`damaged/${key}/${derivedId(damaged)}`, damaged], change];
  }

  private async readNow<T>(
    keys: string[],
    parse: Parse<T>,
  ): Promise<Map<string, T>> {
    const values = new Map<string, T>();
    for (const slice of inSlices(keys, KEYS_PER_CALL)) {
      const unwritten = slice.map(key => this.queue.unwritten(key));
      const stored = await this.fetch(slice);
      slice.forEach((key, index) => {
        const text =
          unwritten[index] === undefined ? stored[key] : unwritten[index];
        try {
          if (text === undefined) {
            throw new Error(`The device did not read ${key}`);
          }
          if (this.isLocked(key)) {
            this.unreadable.delete(key);
          }
          if (text) {
            values.set(key, parse(text, key));
          }
        } catch {
          this.unreadable.set(key, text ?? null);
        }
      });
    }
    this.onHealthChange();
    return values;
  }

  /** One bad value fails a whole call, so after a failure each key is asked for alone. */
  private async fetch(keys: string[]): Promise<Record<string, string | null>> {
    try {
      return await this.storage.getMany(keys);
    } catch {
      const singles = await Promise.all(
        keys.map(key => this.storage.getMany([key]).catch(() => ({}))),
      );
      return Object.assign({}, ...singles);
    }
  }

  private async finishInterruptedWrite(): Promise<void> {
    const head = await this.readNow([JOURNAL_KEY], text =>
      journalPageKeys(JSON.parse(text)),
    );
    const pageKeys = head.get(JOURNAL_KEY) ?? [];
    const pages = await this.readNow<Change[]>(pageKeys, text => [
      ...new Map<string, string | null>(JSON.parse(text)),
    ]);
    if ([...this.unreadable.values()].includes(null)) {
      // A journal that turned up later would undo whatever was written meanwhile.
      this.refuse('cannotOpen');
    } else if (head.size > 0 || this.unreadable.size > 0) {
      void this.write([
        ...[...pages.values()].flat(),
        ...[JOURNAL_KEY, ...pageKeys].map((key): Change => [key, null]),
      ]);
    }
  }
}
