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
}

export const AccountFormsContainer: FC<AccountFormsContainerProps> = ({
  user,
  task,
  onClose,
}) => {
  const {account} = useServices();
  const done = (message: string) => (): void => {
    onClose();
    showToast(message);
  };

  const rename = useRequestForm({
    schema: profileSchema,
    initialValues: {displayName: user.displayName},
    enableReinitialize: true,
    send: body => account.rename(body).then(done('Name changed')),
  });
  const password = useRequestForm({
    schema: changePasswordSchema,
    initialValues: {password: '', newPassword: ''},
    send: body => account.changePassword(body).then(done('Password changed')),
  });
  const deletion = useRequestForm({
    schema: deleteAccountSchema,
    initialValues: {password: ''},
    send: body =>
      account.deleteAccount(body).then(done('Your account is deleted')),
  });

  return (
    <AccountForms
      {...{task, rename, password, deletion, onClose}}
      email={user.email}
    />
  );
};
