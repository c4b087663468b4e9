import {perTest} from './perTest';

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const SQL_VARIABLES = 999;

const databases = perTest(() => ({
  byName: {} as Record<string, Map<string, string>>,
}));

function bind(keys: string[]) {
  if (keys.length > SQL_VARIABLES) {
    throw new Error('too many SQL variables');
  }
  return keys;
}

export function createAsyncStorage(name: string) {
  const rows = (databases.byName[name] ??= new Map());

  // Android writes a row of any size, and fails only when it is read.
  function read(key: string) {
    const value = rows.get(key) ?? null;
    if (Buffer.byteLength(value ?? '') > CURSOR_WINDOW_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return [key, value];
  }

  return {
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys: string[]) => Object.fromEntries(bind(keys).map(read)),
    setMany: async (entries: Record<string, string>) =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async (keys: string[]) =>
      bind(keys).forEach(key => rows.delete(key)),
  };
}
