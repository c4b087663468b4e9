import {type FC, useRef} from 'react';
import {type TextInput, View} from 'react-native';
import {
  CodeField,
  FormProblem,
  NewPasswordField,
  SubmitButton,
} from '../../components';

export const NewPasswordView: FC = () => {
  const password = useRef<TextInput>(null);
  return (
    <>
      <View>
        <CodeField autoFocus next={password} />
        <NewPasswordField ref={password} />
      </View>
      <FormProblem />
      <SubmitButton label="Save and sign in" />
    </>
  );
};
