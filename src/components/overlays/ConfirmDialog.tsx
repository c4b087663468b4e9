import type {FC} from 'react';
import {Text} from '../base/Text';
import {Button} from '../controls/Button';
import {Dialog} from './Dialog';
import type {ModalProps} from './ModalContent';

export interface ConfirmDialogProps extends Omit<ModalProps, 'actions'> {
  message: string;
  /** Names the deed, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The confirmed action is pending. It cannot be cancelled, so the cancel button reads Close. */
  busy?: boolean;
  onConfirm: () => void;
}

export const ConfirmDialog: FC<ConfirmDialogProps> = ({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  onConfirm,
  children,
  ...dialog
}) => (
  <Dialog
    {...dialog}
    actions={
      <>
        <Button
          grow
          variant="outline"
          label={busy ? 'Close' : cancelLabel}
          onPress={dialog.onClose}
        />
        <Button
          grow
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
      </>
    }>
    <Text color="quiet">{message}</Text>
    {children}
  </Dialog>
);
