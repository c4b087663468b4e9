import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {signUpSchema} from '../../../domain/api';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {type RootStackParams, Routes} from '../../navigation/routes';
import {SignInCardContainer} from './SignInCardContainer';
import {useSignInFlow} from './signInFlow';
import {SignUpView} from './SignUpView';

export const SignUpContainer: FC<
  NativeStackScreenProps<RootStackParams, typeof Routes.SIGN_UP>
> = ({navigation}) => {
  const {account} = useServices();
  const {typed, setTyped} = useSignInFlow();

  const form = useRequestForm({
    schema: signUpSchema,
    initialValues: {displayName: '', email: '', password: '', ...typed},
    async send(details) {
      await account.signUp(details);
      setTyped(details);
      navigation.navigate(Routes.VERIFY, {sentTo: details.email});
    },
  });

  return (
    <SignInCardContainer
      title="Sign up"
      heading="Create your account"
      message="It is free, and keeps your workouts on every device and on the web.">
      <FormikProvider value={form}>
        <SignUpView onSignIn={() => navigation.popTo(Routes.SIGN_IN)} />
      </FormikProvider>
    </SignInCardContainer>
  );
};
