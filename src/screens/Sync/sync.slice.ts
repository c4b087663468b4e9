import {createSelector} from '@reduxjs/toolkit';
import {RECORD_KINDS} from '../../../domain/model';
import type {RootState} from '../../core';
import type {Entry} from '../../services/storage';
import type {SyncStatus} from '../../services/sync';

// The slice mirrors the sync service, which `useAutoSync` runs.

export const selectSync = (state: RootState): SyncStatus => state.sync;

/** Workouts first. The deleted ones, which `selectPendingCount` includes, are not here. */
export const selectPending = createSelector(
  (state: RootState) => state.records,
  (records): Entry[] =>
    [...RECORD_KINDS]
      .reverse()
      .flatMap(kind =>
        records[kind]
          .filter(({sync}) => sync.state === 'pending')
          .map(record => ({kind, record})),
      ),
);
