import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider} from 'formik';
import {type FC, useEffect} from 'react';
import {signInSchema, verifySchema} from '../../../domain/api';
import {showToast} from '../../components';
import {useServices} from '../../core';
import {useRequestForm} from '../../hooks/useRequestForm';
import {type RootStackParams, Routes} from '../../navigation/routes';
import {CODE_SENT, CodeCardContainer} from './CodeCardContainer';
import {useSignInFlow} from './signInFlow';
import {VerifyView} from './VerifyView';

// Always with the password, or the code could finish a stranger's sign-up for this address.
const schema = signInSchema.concat(verifySchema.pick(['code']));

export const VerifyContainer: FC<
  NativeStackScreenProps<RootStackParams, typeof Routes.VERIFY>
> = ({navigation, route}) => {
  const {account} = useServices();
  const {typed, setTyped, ask} = useSignInFlow();
  const {displayName, password = ''} = typed;
  const email = route.params?.sentTo ?? '';

  // The password is kept no longer than this screen.
  useEffect(() => () => setTyped({email}), [email, setTyped]);

  const form = useRequestForm({
    schema,
    initialValues: {email, password, code: ''},
    send: proof => account.verify(proof, ask),
  });

  // A new code is a new sign-up, whose details a reload has forgotten.
  async function resend(): Promise<void> {
    if (displayName) {
      await account.signUp({email, password, displayName});
      form.resetForm();
      showToast(CODE_SENT);
    } else {
      setTyped({email});
      navigation.popTo(Routes.SIGN_UP);
      showToast('Confirm your details, and we will send a new code.');
    }
  }

  return (
    <CodeCardContainer title="Sign up" {...{email, resend}}>
      <FormikProvider value={form}>
        <VerifyView asksPassword={!form.initialValues.password} />
      </FormikProvider>
    </CodeCardContainer>
  );
};
