import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import type {FC} from 'react';
import {hasErrorCode, signInSchema} from '../../../domain/api';
import {useAppSelector, useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {type RootStackParams, Routes} from '../../navigation/routes';
import {selectAccount} from '../Account/account.slice';
import {SignInCardContainer} from './SignInCardContainer';
import {useSignInFlow} from './signInFlow';
import {SignInView} from './SignInView';
import {useLeaveSignIn} from './useLeaveSignIn';
import {WayOut} from './WayOut';

const FIRST = {
  heading: 'Welcome back',
  message: 'Sign in to sync and share your workouts.',
  wayOut: {
    message:
      'No account? Timing still works. Your data stays on this device and sync is off.',
    label: 'Continue without an account',
  },
};

const AGAIN = {
  heading: 'Sign in again',
  message: 'Your sign-in has ended on this device. Nothing is lost.',
  wayOut: {
    message:
      'Not now? You can still time sessions and use your data. It syncs once you sign in.',
    label: 'Continue without syncing',
  },
};

export const SignInContainer: FC<
  NativeStackScreenProps<RootStackParams, typeof Routes.SIGN_IN>
> = ({navigation}) => {
  const {account} = useServices();
  const {ask, setTyped} = useSignInFlow();
  const leave = useLeaveSignIn();
  const {status, user} = useAppSelector(selectAccount);
  const {wayOut, ...words} = status === 'expired' ? AGAIN : FIRST;

  const form = useRequestForm({
    schema: signInSchema,
    initialValues: {email: user?.email ?? '', password: ''},
    send: login =>
      account.signIn(login, ask).catch(error => {
        if (!hasErrorCode(error, 'unverified')) {
          throw error;
        }
        setTyped(login);
        navigation.navigate(Routes.VERIFY, {sentTo: login.email});
      }),
  });

  const open = (screen: typeof Routes.RESET | typeof Routes.SIGN_UP): void => {
    setTyped({email: form.values.email});
    navigation.navigate(screen);
  };

  return (
    <SignInCardContainer
      title="Sign in"
      {...words}
      footer={<WayOut {...wayOut} onPress={leave} />}>
      <FormikProvider value={form}>
        <SignInView
          onForgot={() => open(Routes.RESET)}
          onSignUp={() => open(Routes.SIGN_UP)}
        />
      </FormikProvider>
    </SignInCardContainer>
  );
};
