import type {FC} from 'react';
import {ConfirmDialog} from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export const DiscardDialog: FC<DiscardDialogProps> = ({
  visible,
  onDiscard,
  onKeep,
}) => (
  <ConfirmDialog
    destructive
    visible={visible}
    title="Discard your changes?"
    message="What you changed here has not been saved."
    cancelLabel="Keep editing"
    confirmLabel="Discard"
    onConfirm={onDiscard}
    onClose={onKeep}
  />
);
