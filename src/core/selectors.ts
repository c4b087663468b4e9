import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import type {RecordKind, RecordTypes, Stored} from '../../domain/model';
import {RECORD_KINDS} from '../../domain/model';
import type {StorageHealth} from '../services/disk';
import type {Entry, RecordLists, RecordsSnapshot} from '../services/storage';
import type {RootState} from './rootReducer';

const indexById = weakMapMemoize(
  <T extends {id: string}>(records: readonly T[]): ReadonlyMap<string, T> =>
    new Map(records.map(record => [record.id, record])),
);

/** Workouts newest first, the rest by name. The same list until a record of that kind changes. */
export function selectRecords<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
): readonly Stored<RecordTypes[Kind]>[] {
  const lists: RecordLists = state.records;
  return lists[kind];
}

export const selectRecordsById = <Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
): ReadonlyMap<string, Stored<RecordTypes[Kind]>> =>
  indexById(selectRecords(state, kind));

/** An older workout is missing until `selectLoaded` gives `all`. */
export const selectRecord = <Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string | null | undefined,
): Stored<RecordTypes[Kind]> | undefined =>
  id ? selectRecordsById(state, kind).get(id) : undefined;

export const selectLoaded = (state: RootState): RecordsSnapshot['loaded'] =>
  state.records.loaded;

/** Every workout, or null until the oldest have loaded too. */
export const selectHistory = (
  state: RootState,
): RecordLists['workout'] | null =>
  selectLoaded(state) === 'all' ? state.records.workout : null;

export const selectPendingCount = (state: RootState): number =>
  state.records.pendingCount;

/** Each has its reason in `record.sync.conflict`. */
export const selectConflicts = createSelector(
  (state: RootState) => state.records,
  (records): Entry[] =>
    RECORD_KINDS.flatMap(kind =>
      records[kind]
        .filter(({sync}) => sync.conflict)
        .map(record => ({kind, record})),
    ),
);

export const selectStorageHealth = (state: RootState): StorageHealth =>
  state.storageHealth;

/** True while changes exist only in memory, because writes fail or the storage is unusable. */
export const selectIsStorageFailing = ({storageHealth}: RootState): boolean =>
  storageHealth.writes !== 'ok' || storageHealth.refusal !== null;
