import type {FormikContextType} from 'formik';
import {type FC, useRef} from 'react';
import type {TextInput} from 'react-native';
import type {
  ChangePasswordBody,
  DeleteAccountBody,
  ProfileBody,
} from '../../../domain/api';
import {
  DisplayNameField,
  FormDialog,
  NewPasswordField,
  PasswordField,
} from '../../components';
import type {AccountTask} from './AccountView';

interface AccountFormsProps {
  email: string;
  task?: AccountTask;
  rename: FormikContextType<ProfileBody>;
  password: FormikContextType<ChangePasswordBody>;
  deletion: FormikContextType<DeleteAccountBody>;
  onClose: () => void;
}

export const AccountForms: FC<AccountFormsProps> = ({
  email,
  task,
  rename,
  password,
  deletion,
  onClose,
}) => {
  const newPassword = useRef<TextInput>(null);
  return (
    <>
      <FormDialog
        visible={task === 'rename'}
        form={rename}
        title="Change name"
        message="Those you share with see this name beside your address."
        confirmLabel="Save"
        onClose={onClose}>
        <DisplayNameField autoFocus hint="" />
      </FormDialog>
      <FormDialog
        visible={task === 'password'}
        form={password}
        title="Change password"
        message="You stay signed in here. Your other devices will ask for the new password."
        confirmLabel="Save"
        onClose={onClose}>
        <PasswordField autoFocus label="Current password" next={newPassword} />
        <NewPasswordField ref={newPassword} name="newPassword" />
      </FormDialog>
      <FormDialog
        destructive
        visible={task === 'delete'}
        form={deletion}
        title="Delete your account?"
        message={`Every workout, exercise, team and athlete of ${email} will be erased from our server and from this device. This cannot be undone.`}
        confirmLabel="Delete for good"
        onClose={onClose}>
        <PasswordField hint="Enter it to confirm" />
      </FormDialog>
    </>
  );
};
