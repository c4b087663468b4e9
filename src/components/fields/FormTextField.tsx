import {useField} from 'formik';
import type {FC} from 'react';
import {TextField, type TextFieldProps} from './TextField';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  /** The value's path in the surrounding Formik form. */
  name: string;
}

/** Shows its error once the user has left the field, or has tried to submit. */
export const FormTextField: FC<FormTextFieldProps> = ({name, ...props}) => {
  const [{value}, {touched, error}, {setValue, setTouched}] =
    useField<string>(name);
  return (
    <TextField
      {...props}
      value={value}
      error={touched ? error : undefined}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
    />
  );
};
