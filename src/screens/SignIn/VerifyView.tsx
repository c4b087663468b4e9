import {type FC, useRef} from 'react';
import {type TextInput, View} from 'react-native';
import {
  CodeField,
  EmailField,
  FormProblem,
  PasswordField,
  SubmitButton,
} from '../../components';

/** It asks for what did not come from the screen before, as after a reload. */
interface VerifyViewProps {
  asksEmail: boolean;
  asksPassword: boolean;
}

export const VerifyView: FC<VerifyViewProps> = ({asksEmail, asksPassword}) => {
  const code = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);
  return (
    <>
      <View>
        {asksEmail && <EmailField next={code} />}
        <CodeField
          ref={code}
          autoFocus={!asksEmail}
          next={asksPassword ? password : undefined}
        />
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
