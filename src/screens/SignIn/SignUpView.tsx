import {type FC, useRef} from 'react';
import {type TextInput, View} from 'react-native';
import {
  DisplayNameField,
  EmailField,
  FormProblem,
  Link,
  NewPasswordField,
  SubmitButton,
} from '../../components';

interface SignUpViewProps {
  onSignIn: () => void;
}

export const SignUpView: FC<SignUpViewProps> = ({onSignIn}) => {
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <>
      <View>
        <DisplayNameField next={email} />
        <EmailField ref={email} textContentType="username" next={password} />
        <NewPasswordField ref={password} label="Password" />
      </View>
      <FormProblem />
      <SubmitButton label="Create account" />
      <Link label="I already have an account" onPress={onSignIn} />
    </>
  );
};
