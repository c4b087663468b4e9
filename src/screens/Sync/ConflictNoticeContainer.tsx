import {StackActions, useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import type {RecordKind} from '../../../domain/model';
import {selectRecord, useAppSelector, useServices} from '../../core';
import {RECORD_SCREENS} from '../../hooks/useOpenRecord';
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
  const navigation = useNavigation();
  const conflict = useAppSelector(
    state => selectRecord(state, kind, id)?.sync.conflict,
  );
  const copy = useAppSelector(state =>
    conflict?.reason === 'bothChanged'
      ? selectRecord(state, kind, conflict.copyId)
      : undefined,
  );

  // Pushed, so that Back returns to the original with any edits still in its form.
  const openCopy = (): void =>
    navigation.dispatch(
      StackActions.push(RECORD_SCREENS[kind], {id: copy?.id}),
    );

  return (
    conflict && (
      <ConflictNotice
        {...{kind, conflict}}
        onOpenCopy={copy && openCopy}
        onSeen={() => sync.markSeen(kind, id).then(syncNow)}
      />
    )
  );
};
