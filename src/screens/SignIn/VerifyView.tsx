import {type FC, useRef} from 'react';
import {type TextInput, View} from 'react-native';
import {
  CodeField,
  FormProblem,
  PasswordField,
  SubmitButton,
} from '../../components';

interface VerifyViewProps {
  /** The password did not come from the screen before, as after a reload. */
  asksPassword: boolean;
}

export const VerifyView: FC<VerifyViewProps> = ({asksPassword}) => {
  const password = useRef<TextInput>(null);
  return (
    <>
      <View>
        <CodeField autoFocus next={asksPassword ? password : undefined} />
        {asksPassword && (
          <PasswordField
            ref={password}
            hint="The one that you signed up with"
          />
        )}
      </View>
      <FormProblem />
      <SubmitButton label="Finish signing up" />
    </>
  );
};
