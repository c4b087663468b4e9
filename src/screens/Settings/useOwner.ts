import type {ComponentProps} from 'react';
import {formatCount, getInitials} from '../../../domain/format';
import type {RecordKind} from '../../../domain/model';
import {createCountStat, type MedallionCard} from '../../components';
import {selectRecords, useAppSelector} from '../../core';
import {selectAccount} from '../Account/account.slice';
import {useSyncSummary} from '../Sync/useSyncSummary';

export interface Owner extends ComponentProps<typeof MedallionCard> {
  name: string;
  detail: string;
}

const useCount = (kind: RecordKind): number =>
  useAppSelector(state => selectRecords(state, kind).length);

/** Whose data this is: an account and where its sync stands, or the device and what it holds. */
export function useOwner(): Owner {
  const {user} = useAppSelector(selectAccount);
  const {lastSync, pendingCount, fractionDone} = useSyncSummary();
  const workoutCount = useCount('workout');
  const athleteCount = useCount('athlete');
  const exerciseCount = useCount('exercise');

  if (user) {
    return {
      name: user.displayName,
      detail: user.email,
      left: {value: lastSync, label: 'Last sync'},
      right: {value: formatCount(pendingCount), label: 'Pending'},
      medallion: {
        value: getInitials(user.displayName),
        progress: fractionDone ?? 1,
      },
    };
  }
  return {
    name: 'This device',
    detail: 'Your times are saved here automatically.',
    left: createCountStat(athleteCount, 'Athlete'),
    right: createCountStat(exerciseCount, 'Exercise'),
    medallion: {...createCountStat(workoutCount, 'workout'), progress: 1},
  };
}
