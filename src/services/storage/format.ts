import {isWorkout, nameOf} from '../../../domain/model';
import type {Change, SafeStorage} from '../disk';
import {FORMAT_KEY, kindOfKey, recordKey} from './keys';
import type {Entry} from './types';

/** Gives the changes that make a store one version newer. They are written all or none. */
export type Migration = (storage: SafeStorage) => Promise<Change[]>;

/** The first turns version 1 into version 2. */
const MIGRATIONS: Migration[] = [];

const stamp = (version: number): Change => [
  FORMAT_KEY,
  JSON.stringify({version}),
];

function parseVersion(text: string): number {
  const {version} = JSON.parse(text);
  if (!Number.isInteger(version) || version < 1) {
    throw new Error('The format has no version');
  }
  return version;
}

/** Brings a store up to this release's format, or has it refused. */
export async function upgrade(
  storage: SafeStorage,
  migrations = MIGRATIONS,
): Promise<void> {
  const latest = migrations.length + 1;
  let version = await storage.readOne(FORMAT_KEY, parseVersion);
  if (storage.isLocked(FORMAT_KEY)) {
    storage.refuse('cannotOpen');
  } else if (version === undefined) {
    void storage.write([stamp(latest)]);
  } else if (version > latest) {
    storage.refuse('newerFormat');
  } else {
    for (const migrate of migrations.slice(version - 1)) {
      // Reads see what waits to be written, so a full disk does not hold up the launch.
      void storage.write([...(await migrate(storage)), stamp(++version)]);
    }
  }
}

/** Tells damage from data. A schema would take a second over ten seasons. */
export function parseEntry(text: string, key: string): Entry {
  const kind = kindOfKey(key);
  const record: Entry['record'] = JSON.parse(text);
  if (
    !kind ||
    recordKey(kind, record.id) !== key ||
    isWorkout(record) !== (kind === 'workout') ||
    typeof nameOf(record) !== 'string' ||
    typeof record.sync.revision !== 'number'
  ) {
    throw new Error(`${key} holds no record`);
  }
  return {kind, record};
}
