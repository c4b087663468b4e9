import {isPlainObject} from '@reduxjs/toolkit';
import {KEY_PREFIX} from 'redux-persist';
import type {PersistConfig, PersistedState} from 'redux-persist';
import type {SafeStorage} from '../services/disk';
import type {RootState} from './rootReducer';
import {KEPT_SLICES} from './rootReducer';

type KeptState = NonNullable<PersistedState>;

const NAME = 'preferences';

/** The first turns version 1 into version 2. A new slice or field needs none. */
const MIGRATIONS: ((older: KeptState) => KeptState)[] = [];
const VERSION = MIGRATIONS.length + 1;

/** redux-persist writes an object that holds each slice as JSON text. */
function parseKeptState(text: string): KeptState {
  const {_persist, ...slices} = Object.fromEntries(
    Object.entries<string>(JSON.parse(text)).map(([name, slice]) => [
      name,
      JSON.parse(slice),
    ]),
  );
  if (!(_persist.version <= VERSION)) {
    throw new Error('A newer version of Lapbeam wrote these preferences');
  }
  return MIGRATIONS.slice(_persist.version - 1).reduce(
    (state, migrate) => migrate(state),
    {...slices, _persist},
  );
}

/** A field that the stored slice lacks keeps its default. */
function withDefaults(
  kept: Partial<RootState>,
  _before: RootState,
  defaults: RootState,
): RootState {
  return KEPT_SLICES.reduce((state, name) => {
    const [slice, fallback] = [kept[name], defaults[name]];
    const merged =
      isPlainObject(fallback) && isPlainObject(slice)
        ? {...fallback, ...slice}
        : (slice ?? fallback);
    return {...state, [name]: merged};
  }, defaults);
}

/**
 * Left to itself, redux-persist writes the defaults over whatever it failed to read, parse or
 * migrate in time, and forgets a failed write. So all of that goes through SafeStorage.
 */
export const persistConfig = (
  storage: SafeStorage,
): PersistConfig<RootState> => ({
  key: NAME,
  version: VERSION,
  whitelist: KEPT_SLICES,
  timeout: 0,
  stateReconciler: withDefaults,
  getStoredState: () => storage.readOne(KEY_PREFIX + NAME, parseKeptState),
  storage: {
    getItem: (key: string) => storage.readOne(key, text => text),
    setItem: (key: string, text: string) => storage.write([[key, text]]),
    removeItem: (key: string) => storage.write([[key, null]]),
  },
});
