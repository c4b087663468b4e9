import {type FormikErrors, yupToFormErrors} from 'formik';
import type {Schema} from 'yup';

/**
 * Validates `values` as typed. Formik's `validationSchema` first replaces each empty string with
 * `undefined`, which a field that is `defined()` but may be empty rejects.
 */
export function getFormErrors<Values>(
  schema: Schema,
  values: unknown,
): FormikErrors<Values> {
  try {
    schema.validateSync(values, {abortEarly: false});
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}
