import {useEffect, useEffectEvent, useState} from 'react';
import type {InboxShare} from '../../../domain/api';
import {showToast} from '../../components';
import {selectRecord, useAppSelector} from '../../core';
import {useOpenRecord} from '../../hooks/useOpenRecord';

export type AcceptedShare = InboxShare & {recordId: string | null};

const HOMES = {exercise: 'Library', workout: 'Workouts'};

/** Confirms an Accept at once, and offers to open the copy when sync has brought it. */
export function useAcceptedToast(): (share: AcceptedShare) => void {
  const openRecord = useOpenRecord();
  const [accepted, setAccepted] = useState<AcceptedShare>();
  const copyId = useAppSelector(
    state =>
      accepted && selectRecord(state, accepted.kind, accepted.recordId)?.id,
  );

  const confirm = useEffectEvent(({kind, name}: AcceptedShare, id?: string) => {
    const message = `Added “${name}” to your ${HOMES[kind]}`;
    if (id) {
      const onPress = (): void => openRecord(kind, id);
      showToast(message, {action: {label: 'Open', onPress}});
      setAccepted(undefined);
    } else {
      showToast(message);
    }
  });
  useEffect(() => {
    if (accepted) {
      confirm(accepted, copyId);
    }
  }, [accepted, copyId]);

  return setAccepted;
}
