import {createEmitter, createObservable} from '../observable';
import type {Change} from './journal';

export type WriteState = 'ok' | 'failing' | 'full';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;

/**
 * SQLite says "database or disk is full". Of IndexedDB's QuotaExceededError, AsyncStorage passes
 * on only the message, which Chromium leaves empty.
 */
const isFull = (error: unknown): boolean =>
  /quota|full|no space/i.test(String(error)) ||
  (error instanceof Error && error.message === '');

/** Writes one lot of changes at a time, with only the last text of each key, until it succeeds. */
export class WriteQueue {
  readonly state = createObservable<WriteState>('ok');
  readonly failures = createEmitter<void>();
  private waiting = new Map<string, string | null>();
  private underWay = new Map<string, string | null>();
  private onWritten: (() => void)[] = [];
  private busy = false;
  private retryMs = FIRST_RETRY_MS;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly write: (changes: Change[]) => Promise<void>) {}

  /** Resolves when these changes, and all before them, are written. Never rejects. */
  add(changes: Iterable<Change>): Promise<void> {
    for (const [key, text] of changes) {
      this.waiting.set(key, text);
    }
    return new Promise(resolve => {
      this.onWritten.push(resolve);
      // Also while failing: with its screen off, Android runs no retry timer.
      void this.drain();
    });
  }

  /** What a key is about to hold; undefined if no change to it waits. */
  unwritten(key: string): string | null | undefined {
    return (this.waiting.has(key) ? this.waiting : this.underWay).get(key);
  }

  unwrittenKeys(): string[] {
    return [...this.underWay.keys(), ...this.waiting.keys()];
  }

  private async drain(): Promise<void> {
    if (this.busy) {
      return;
    }
    this.busy = true;
    clearTimeout(this.retryTimer);
    // Changes made in the same turn share a write.
    await Promise.resolve();
    try {
      while (this.onWritten.length > 0) {
        await this.writeWaiting();
      }
      this.busy = false;
    } catch (error) {
      this.waiting = new Map([...this.underWay, ...this.waiting]);
      this.retryTimer = setTimeout(() => this.drain(), this.retryMs);
      this.retryMs = Math.min(this.retryMs * 2, LONGEST_RETRY_MS);
      this.busy = false;
      this.state.set(isFull(error) ? 'full' : 'failing');
      this.failures.emit();
    }
  }

  private async writeWaiting(): Promise<void> {
    const callerCount = this.onWritten.length;
    this.underWay = this.waiting;
    this.waiting = new Map();
    if (this.underWay.size > 0) {
      await this.write([...this.underWay]);
    }
    this.underWay = new Map();
    this.retryMs = FIRST_RETRY_MS;
    this.onWritten.splice(0, callerCount).forEach(resolve => resolve());
    this.state.set('ok');
  }
}
