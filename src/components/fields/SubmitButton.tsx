import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {Button, type ButtonProps} from '../controls/Button';

/** Sends the surrounding Formik form. */
export const SubmitButton: FC<
  Omit<ButtonProps, 'onPress' | 'busy'>
> = props => {
  const {isSubmitting, submitForm} = useFormikContext();
  return <Button {...props} busy={isSubmitting} onPress={submitForm} />;
};
