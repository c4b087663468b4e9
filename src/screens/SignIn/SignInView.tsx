import {type FC, useRef} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';
import {
  Button,
  EmailField,
  FormProblem,
  Link,
  PasswordField,
  SubmitButton,
} from '../../components';
import {space} from '../../utils';

interface SignInViewProps {
  onForgot: () => void;
  onSignUp: () => void;
}

export const SignInView: FC<SignInViewProps> = ({onForgot, onSignUp}) => {
  const password = useRef<TextInput>(null);
  return (
    <>
      <View>
        <EmailField autoComplete="username" next={password} />
        <PasswordField ref={password} />
        <Link
          label="Forgot password?"
          style={styles.forgot}
          onPress={onForgot}
        />
      </View>
      <FormProblem />
      <SubmitButton label="Sign in" />
      <Button variant="outline" label="Create an account" onPress={onSignUp} />
    </>
  );
};

const styles = StyleSheet.create({
  forgot: {alignSelf: 'flex-end', marginVertical: -space.xs},
});
