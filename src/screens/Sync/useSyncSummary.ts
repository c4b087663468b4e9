import {formatDay, wallClockOf} from '../../../domain/format/dates';
import {selectConflicts, selectPendingCount, useAppSelector} from '../../core';
import {useToday} from '../../hooks/useToday';
import {selectReach} from '../Account/account.slice';
import {selectSessionPhase} from '../Live/live.slice';
import {selectSync} from './sync.slice';
import {type SyncWords, syncWords} from './syncWords';

export interface SyncSummary extends SyncWords {
  /** The time if it was today, or else the day. */
  lastSync: string;
  pendingCount: number;
  /** From 0 to 1. Null for a sync of one step, which would only make a bar blink. */
  fractionDone: number | null;
}

function formatLastSync(unixMs: number | null, today: string): string {
  if (unixMs === null) {
    return 'Never';
  }
  const {localDate, localTime} = wallClockOf(unixMs);
  return localDate === today ? localTime : formatDay(localDate, today);
}

export function useSyncSummary(): SyncSummary {
  const today = useToday();
  const status = useAppSelector(selectSync);
  const reach = useAppSelector(selectReach);
  const sessionRuns = useAppSelector(selectSessionPhase) === 'running';
  const pendingCount = useAppSelector(selectPendingCount);
  const conflictCount = useAppSelector(state => selectConflicts(state).length);
  const {progress, lastSyncAt} = status;

  return {
    ...syncWords({...status, reach, sessionRuns, pendingCount, conflictCount}),
    lastSync: formatLastSync(lastSyncAt, today),
    pendingCount,
    fractionDone: progress?.done ? progress.done / progress.total : null,
  };
}
