import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {resetSchema} from '../../../domain/api';
import {EmailField, FormProblem, SubmitButton} from '../../components';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {type RootStackParams, Routes} from '../../navigation/routes';
import {SignInCardContainer} from './SignInCardContainer';
import {useSignInFlow} from './signInFlow';

export const ResetContainer: FC<
  NativeStackScreenProps<RootStackParams, typeof Routes.RESET>
> = ({navigation}) => {
  const {account} = useServices();
  const {typed} = useSignInFlow();

  const form = useRequestForm({
    schema: resetSchema,
    initialValues: {email: typed.email ?? ''},
    async send({email}) {
      await account.requestReset({email});
      navigation.navigate(Routes.NEW_PASSWORD, {sentTo: email});
    },
  });

  return (
    <SignInCardContainer
      title="Password"
      heading="Reset your password"
      message="We will e-mail you a code, so that you can choose a new one.">
      <FormikProvider value={form}>
        <EmailField autoComplete="username" />
        <FormProblem />
        <SubmitButton label="Send the code" />
      </FormikProvider>
    </SignInCardContainer>
  );
};
