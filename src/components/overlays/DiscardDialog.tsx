import {type FC, useState} from 'react';
import {ConfirmDialog} from './ConfirmDialog';

interface DiscardDialogProps {
  visible: boolean;
  /**
   * Called after the dialog is hidden, so it may close the parent modal or screen. On iOS,
   * dismissing a modal that still presents another one leaves it on screen, blocking all touches.
   */
  onDiscard: () => void;
  onKeep: () => void;
}

export const DiscardDialog: FC<DiscardDialogProps> = ({
  visible,
  onDiscard,
  onKeep,
}) => {
  const [isConfirmed, setIsConfirmed] = useState(false);

  const discardIfConfirmed = (): void => {
    if (isConfirmed) {
      setIsConfirmed(false);
      onDiscard();
    }
  };

  return (
    <ConfirmDialog
      destructive
      visible={visible && !isConfirmed}
      title="Discard your changes?"
      message="What you changed here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => setIsConfirmed(true)}
      onClose={onKeep}
      onHidden={discardIfConfirmed}
    />
  );
};
