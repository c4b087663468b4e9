import {type FormikContextType, FormikProvider} from 'formik';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FormProblem} from '../fields/FormProblem';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

interface FormDialogProps<Values> extends Omit<
  ConfirmDialogProps,
  'busy' | 'onConfirm' | 'onHidden'
> {
  form: FormikContextType<Values>;
}

/** Its children are the form's fields, which it clears once it has closed. */
export const FormDialog = <Values,>({
  form,
  children,
  ...dialog
}: FormDialogProps<Values>): ReactElement => (
  <ConfirmDialog
    {...dialog}
    busy={form.isSubmitting}
    onConfirm={form.submitForm}
    onHidden={() => form.resetForm()}>
    <FormikProvider value={form}>
      <View>
        {children}
        <FormProblem />
      </View>
    </FormikProvider>
  </ConfirmDialog>
);
