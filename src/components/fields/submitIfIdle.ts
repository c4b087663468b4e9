import type {FormikContextType} from 'formik';

/** For a field's Enter key, which unlike a busy button stays active during a submission. */
export function submitIfIdle<Values>(form: FormikContextType<Values>): void {
  if (!form.isSubmitting) {
    void form.submitForm();
  }
}
