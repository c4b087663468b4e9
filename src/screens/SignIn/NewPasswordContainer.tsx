import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import {type FC, useEffect} from 'react';
import {confirmResetSchema} from '../../../domain/api';
import {showToast} from '../../components';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {type RootStackParams, Routes} from '../../navigation/routes';
import {NewPasswordView} from './NewPasswordView';
import {CODE_SENT, ResendContainer} from './ResendContainer';
import {SignInCardContainer} from './SignInCardContainer';
import {useSignInFlow} from './signInFlow';

export const NewPasswordContainer: FC<
  NativeStackScreenProps<RootStackParams, typeof Routes.NEW_PASSWORD>
> = ({navigation, route}) => {
  const {account} = useServices();
  const {ask} = useSignInFlow();
  const email = route.params?.sentTo ?? '';

  useEffect(() => {
    if (!email) {
      navigation.replace(Routes.RESET);
    }
  }, [email, navigation]);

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
    <SignInCardContainer
      title="Password"
      heading="Check your e-mail"
      message={`Enter the code that we sent to ${email}, and choose a new password.`}
      footer={<ResendContainer resend={resend} />}>
      <FormikProvider value={form}>
        <NewPasswordView />
      </FormikProvider>
    </SignInCardContainer>
  );
};
