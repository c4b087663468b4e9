import {useFormikContext} from 'formik';
import type {FC, RefObject} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {API_LIMITS} from '../../../domain/api/limits';
import {space} from '../../utils';
import {FormTextField} from './FormTextField';
import {submitIfIdle} from './submitIfIdle';
import type {TextFieldProps} from './TextField';

interface EntryProps extends TextFieldProps {
  name: string;
  /** Where Enter leads. Without it, Enter sends the form. */
  next?: RefObject<TextInput | null>;
}

const Entry: FC<EntryProps> = ({next, ...props}) => {
  const form = useFormikContext();
  const onEnter = (): void => {
    if (next) {
      next.current?.focus();
    } else {
      submitIfIdle(form);
    }
  };
  return (
    <FormTextField
      autoCorrect={false}
      enterKeyHint={next ? 'next' : 'go'}
      submitBehavior={next ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onEnter}
      style={next && styles.followed}
      {...props}
    />
  );
};

type AccountField = FC<Partial<EntryProps>>;

export const DisplayNameField: AccountField = props => (
  <Entry
    name="displayName"
    label="Your name"
    hint="Shown to those you share with"
    icon="account-outline"
    autoCapitalize="words"
    autoComplete="name"
    {...props}
  />
);

export const EmailField: AccountField = props => (
  <Entry
    name="email"
    label="E-mail"
    icon="email-outline"
    inputMode="email"
    autoCapitalize="none"
    autoComplete="email"
    {...props}
  />
);

export const PasswordField: AccountField = props => (
  <Entry
    password
    name="password"
    label="Password"
    icon="lock-outline"
    autoComplete="current-password"
    {...props}
  />
);

export const NewPasswordField: AccountField = props => (
  <PasswordField
    label="New password"
    hint={`At least ${API_LIMITS.shortestPassword} characters`}
    autoComplete="new-password"
    {...props}
  />
);

export const CodeField: AccountField = props => (
  <Entry
    name="code"
    label="Code"
    hint={`${API_LIMITS.codeDigits} digits, good for ${API_LIMITS.codeMinutes} minutes`}
    icon="key-outline"
    inputMode="numeric"
    autoComplete="one-time-code"
    {...props}
  />
);

const styles = StyleSheet.create({
  followed: {marginBottom: space.xs},
});
