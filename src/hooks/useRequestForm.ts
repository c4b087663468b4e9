import {type FormikContextType, useFormik} from 'formik';
import type {Schema} from 'yup';
import {ApiError} from '../../domain/api';

interface RequestForm<Values> {
  schema: Schema<Values>;
  initialValues: NoInfer<Values>;
  enableReinitialize?: boolean;
  /** Gets the values as the schema tidies them. */
  send: (values: Values) => Promise<unknown>;
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'That did not work. Try again.';

/**
 * A form that is sent to the server. A failure leaves what was typed, and shows at the field at
 * fault, or else in a `FormProblem`.
 */
export function useRequestForm<Values extends object>({
  schema,
  send,
  ...initial
}: RequestForm<Values>): FormikContextType<Values> {
  return useFormik<Values>({
    ...initial,
    validationSchema: schema,
    async onSubmit(values, {setFieldError, setStatus}) {
      setStatus(undefined);
      try {
        await send(schema.cast(values));
      } catch (error) {
        if (error instanceof ApiError && error.field && error.field in values) {
          setFieldError(error.field, error.message);
        } else {
          setStatus(messageOf(error));
        }
      }
    },
  });
}
