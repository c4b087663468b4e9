import type {FC} from 'react';
import type {RecordKind} from '../../../domain/model';
import {
  ConfirmDialog,
  IconButton,
  showFailure,
  showToast,
  useConfirmation,
} from '../../components';
import {useServices} from '../../core';

interface DeleteRecordContainerProps {
  kind: RecordKind;
  id: string;
  title: string;
  message: string;
  /** Called before the record is removed, so that its screen never renders without it. */
  onLeave: () => void;
}

/** The Delete button of a record's screen, with its confirmation dialog. */
export const DeleteRecordContainer: FC<DeleteRecordContainerProps> = ({
  kind,
  id,
  title,
  message,
  onLeave,
}) => {
  const {store} = useServices();
  const {ask, dialog} = useConfirmation(() => {
    onLeave();
    store
      .remove(kind, id)
      .then(() => showToast(`Deleted the ${kind}`), showFailure);
  });

  return (
    <>
      <IconButton
        outlined
        icon="trash-can-outline"
        color="danger"
        label={`Delete ${kind}`}
        onPress={ask}
      />
      <ConfirmDialog
        destructive
        {...dialog}
        title={title}
        message={message}
        confirmLabel="Delete"
      />
    </>
  );
};
