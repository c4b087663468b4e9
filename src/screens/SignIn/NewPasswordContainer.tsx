import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {confirmResetSchema} from '../../../domain/api';
import {showToast} from '../../components';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import type {RootStackParams, Routes} from '../../navigation/routes';
import {CODE_SENT, CodeCardContainer} from './CodeCardContainer';
import {NewPasswordView} from './NewPasswordView';
import {useSignInFlow} from './signInFlow';

export const NewPasswordContainer: FC<
  NativeStackScreenProps<RootStackParams, typeof Routes.NEW_PASSWORD>
> = ({route}) => {
  const {account} = useServices();
  const {ask} = useSignInFlow();
  const email = route.params?.sentTo ?? '';

  const form = useRequestForm({
    schema: confirmResetSchema,
    initialValues: {email, code: '', password: ''},
    async send(choice) {
      await account.confirmReset(choice, ask);
      showToast('Password changed. You are signed in.');
    },
  });

  async function resend(): Promise<void> {
    await account.requestReset({email});
    form.resetForm({values: {...form.values, code: ''}});
    showToast(CODE_SENT);
  }

  return (
    <CodeCardContainer title="Password" {...{email, resend}}>
      <FormikProvider value={form}>
        <NewPasswordView />
      </FormikProvider>
    </CodeCardContainer>
  );
};
