import type {FC} from 'react';
import {ConfirmDialog, Notice} from '../../components';
import {changesAre} from './words';

interface SignOutDialogProps {
  visible: boolean;
  pendingCount: number;
  busy: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export const SignOutDialog: FC<SignOutDialogProps> = ({
  pendingCount,
  ...dialog
}) => (
  <ConfirmDialog
    {...dialog}
    title="Sign out?"
    message="Your data stays on this device, out of sight until you sign in again."
    confirmLabel="Sign out">
    {pendingCount > 0 && (
      <Notice
        error
        message={`${changesAre(pendingCount)} still pending, and will reach your other devices only when you next sign in on this one.`}
      />
    )}
  </ConfirmDialog>
);
