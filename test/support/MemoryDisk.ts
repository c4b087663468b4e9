import type {KeyValueStorage} from '../../src/services/ports';

const LARGEST_VALUE_BYTES = 2_000_000;
const MOST_KEYS_IN_A_CALL = 999;

const never = () => new Promise<never>(() => {});

/** A device's storage in memory, with AsyncStorage's limits. It outlives a launch of the app. */
export class MemoryDisk {
  /** How writes end from now on. */
  writes: 'ok' | 'failing' | 'full' = 'ok';
  /** A read fails if it asks for a key that matches. */
  failingReads: RegExp | null = null;
  readonly traffic = {writes: 0, writtenLength: 0, keysRead: 0};
  private readonly stores = new Map<string, Map<string, string>>();
  private launch = 0;
  private death: {atWrite: number; announce: () => void} | null = null;

  constructor(image: Record<string, Record<string, string>> = {}) {
    for (const [name, values] of Object.entries(image)) {
      this.stores.set(name, new Map(Object.entries(values)));
    }
  }

  /** All that it holds, as the constructor takes it. */
  image() {
    return Object.fromEntries(
      [...this.stores].map(([name, values]) => [
        name,
        Object.fromEntries(values),
      ]),
    );
  }

  /** The values of one named storage, to look at or change behind the app's back. */
  contents(name: string) {
    const values = this.stores.get(name) ?? new Map<string, string>();
    this.stores.set(name, values);
    return values;
  }

  /** Every key and value, of all storages. */
  entries() {
    return [...this.stores.values()].flatMap(values => [...values]);
  }

  /** Cuts the first matching key's value in half, and returns what is left of it. */
  corrupt(pattern: RegExp) {
    for (const values of this.stores.values()) {
      for (const [key, text] of values) {
        if (pattern.test(key)) {
          const damaged = text.slice(0, Math.ceil(text.length / 2));
          values.set(key, damaged);
          return damaged;
        }
      }
    }
    throw new Error(`No key matches ${pattern}`);
  }

  /** Kills the app: no call to a storage that it has opened ever returns. */
  kill() {
    this.launch += 1;
    this.death?.announce();
    this.death = null;
  }

  /** Kills the app in place of its nth write from now, counting from 1. Resolves then. */
  dieAtWrite(nth: number) {
    return new Promise<void>(announce => {
      this.death = {atWrite: this.traffic.writes + nth, announce};
    });
  }

  /** The `openStorage` of one launch. */
  mount() {
    const launch = this.launch;
    return (name: string) => this.open(name, () => launch === this.launch);
  }

  private open(name: string, isAlive: () => boolean): KeyValueStorage {
    const values = this.contents(name);
    const call = async <T>(keys: string[], act: () => T) => {
      await Promise.resolve();
      if (keys.length > MOST_KEYS_IN_A_CALL) {
        throw new Error('too many SQL variables (code 1 SQLITE_ERROR)');
      }
      return isAlive() ? act() : never();
    };
    const write = (keys: string[], act: () => void) =>
      call(keys, () => (this.admitWrite() ? act() : never()));
    return {
      getAllKeys: () =>
        call([], () => {
          this.traffic.keysRead += values.size;
          return [...values.keys()];
        }),
      getMany: keys =>
        call(keys, () => {
          if (keys.some(key => this.failingReads?.test(key))) {
            throw new Error('disk I/O error (code 266 SQLITE_IOERR_READ)');
          }
          this.traffic.keysRead += keys.length;
          return Object.fromEntries(
            keys.map(key => [key, values.get(key) ?? null]),
          );
        }),
      setMany: async entries => {
        const texts = Object.values(entries);
        if (texts.some(text => Buffer.byteLength(text) > LARGEST_VALUE_BYTES)) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        await write(Object.keys(entries), () => {
          for (const [key, text] of Object.entries(entries)) {
            values.set(key, text);
            this.traffic.writtenLength += text.length;
          }
        });
      },
      removeMany: async keys => {
        await write(keys, () => keys.forEach(key => values.delete(key)));
      },
    };
  }

  private admitWrite() {
    this.traffic.writes += 1;
    if (this.traffic.writes === this.death?.atWrite) {
      this.kill();
      return false;
    }
    if (this.writes !== 'ok') {
      throw new Error(
        this.writes === 'full'
          ? 'database or disk is full (code 13 SQLITE_FULL)'
          : 'disk I/O error (code 778 SQLITE_IOERR_WRITE)',
      );
    }
    return true;
  }
}
