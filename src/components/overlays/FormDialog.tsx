import {type FormikContextType, FormikProvider} from 'formik';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {View} from 'react-native';
import {FormProblem} from '../fields/FormProblem';
import {ConfirmDialog, type ConfirmDialogProps} from './ConfirmDialog';

interface FormDialogProps<Values> extends Omit<
  ConfirmDialogProps,
  'busy' | 'onConfirm' | 'onHidden'
> {
  form: FormikContextType<Values>;
}

/**
 * Its children are the form's fields. It can be closed during a submission, which carries on: the
 * form is reset only after that has settled, so reopening the dialog cannot start a second one.
 */
export const FormDialog = <Values,>({
  form,
  children,
  ...dialog
}: FormDialogProps<Values>): ReactElement => {
  const resetIfIdle = (): void => {
    if (!form.isSubmitting) {
      form.resetForm();
    }
  };
  const onSubmittingChange = useEffectEvent(() => {
    if (!dialog.visible) {
      resetIfIdle();
    }
  });
  useEffect(() => onSubmittingChange(), [form.isSubmitting]);

  return (
    <ConfirmDialog
      {...dialog}
      busy={form.isSubmitting}
      onConfirm={form.submitForm}
      onHidden={resetIfIdle}>
      <FormikProvider value={form}>
        <View>
          {children}
          <FormProblem />
        </View>
      </FormikProvider>
    </ConfirmDialog>
  );
};
