import type {FC} from 'react';
import {
  changePasswordSchema,
  deleteAccountSchema,
  profileSchema,
  type User,
} from '../../../domain/api';
import {showToast} from '../../components';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {AccountForms} from './AccountForms';
import type {AccountTask} from './AccountView';

interface AccountFormsContainerProps {
  user: User;
  task?: AccountTask;
  onClose: () => void;
  /** May follow `onClose`, when another task is already open. */
  onDone: (task: AccountTask) => void;
}

export const AccountFormsContainer: FC<AccountFormsContainerProps> = ({
  user,
  task,
  onClose,
  onDone,
}) => {
  const {account} = useServices();
  const finishTask = (doneTask: AccountTask, message: string): void => {
    onDone(doneTask);
    showToast(message);
  };

  const rename = useRequestForm({
    schema: profileSchema,
    initialValues: {displayName: user.displayName},
    enableReinitialize: true,
    visible: task === 'rename',
    failureTitle: 'Name not changed',
    async send(body) {
      await account.rename(body);
      finishTask('rename', 'Name changed');
    },
  });
  const password = useRequestForm({
    schema: changePasswordSchema,
    initialValues: {password: '', newPassword: ''},
    visible: task === 'password',
    failureTitle: 'Password not changed',
    async send(body) {
      await account.changePassword(body);
      finishTask('password', 'Password changed');
    },
  });
  const deletion = useRequestForm({
    schema: deleteAccountSchema,
    initialValues: {password: ''},
    visible: task === 'delete',
    failureTitle: 'Account not deleted',
    async send(body) {
      await account.deleteAccount(body);
      finishTask('delete', 'Your account is deleted');
    },
  });

  return (
    <AccountForms
      {...{task, rename, password, deletion, onClose}}
      email={user.email}
    />
  );
};
