import type {FC} from 'react';
import type {RecordKind} from '../../../domain/model';
import {selectRecord, useAppSelector, useServices} from '../../core';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {usePushWorkout} from '../../hooks/usePushWorkout';
import {useServerCalls} from '../../hooks/useSync';
import {ConflictNotice} from './ConflictNotice';

interface ConflictNoticeContainerProps {
  kind: RecordKind;
  id: string;
}

/** A card for the top of a record's own screen, while the record has a conflict. */
export const ConflictNoticeContainer: FC<ConflictNoticeContainerProps> = ({
  kind,
  id,
}) => {
  const {sync} = useServices();
  const {syncNow} = useServerCalls();
  const openRecord = useOpenRecord();
  const pushWorkout = usePushWorkout();
  const conflict = useAppSelector(
    state => selectRecord(state, kind, id)?.sync.conflict,
  );
  const copy = useAppSelector(state =>
    conflict?.reason === 'bothChanged'
      ? selectRecord(state, kind, conflict.copyId)
      : undefined,
  );

  // Both open above the original, so that Back returns to it with any edits still in its form.
  const openCopy = (copyId: string): void =>
    kind === 'workout' ? pushWorkout(copyId) : openRecord(kind, copyId);

  return (
    conflict && (
      <ConflictNotice
        {...{kind, conflict}}
        onOpenCopy={copy && (() => openCopy(copy.id))}
        onSeen={() => sync.markSeen(kind, id).then(syncNow)}
      />
    )
  );
};
