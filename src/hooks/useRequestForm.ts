import {type FormikContextType, useFormik} from 'formik';
import {useEffect, useRef} from 'react';
import type {Schema} from 'yup';
import {ApiError} from '../../domain/api';
import {showToast} from '../components';
import {getFormErrors} from './getFormErrors';

interface RequestForm<Values> {
  schema: Schema<Values>;
  initialValues: NoInfer<Values>;
  enableReinitialize?: boolean;
  /** Whether the form's dialog is open. Omit it for a form on a screen. */
  visible?: boolean;
  /** Starts the toast of a failure, such as `Password not changed`. */
  failureTitle?: string;
  /** Gets the values as the schema tidies them. */
  send: (values: Values) => Promise<unknown>;
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'That did not work. Try again.';

/**
 * A form that is sent to the server. A failure leaves what was typed, and shows at the field at
 * fault, or else in a `FormProblem`. If the form has been closed or unmounted, it shows in a toast.
 */
export function useRequestForm<Values extends object>({
  schema,
  send,
  visible = true,
  failureTitle = 'That did not work',
  ...initial
}: RequestForm<Values>): FormikContextType<Values> {
  const isVisible = useRef(visible);
  useEffect(() => {
    isVisible.current = visible;
    return () => {
      isVisible.current = false;
    };
  }, [visible]);

  return useFormik<Values>({
    ...initial,
    validate: values => getFormErrors(schema, values),
    async onSubmit(values, {setFieldError, setStatus}) {
      setStatus(undefined);
      try {
        await send(schema.cast(values));
      } catch (error) {
        if (!isVisible.current) {
          showToast(`${failureTitle}. ${messageOf(error)}`, {error: true});
        } else if (
          error instanceof ApiError &&
          error.field &&
          error.field in values
        ) {
          setFieldError(error.field, error.message);
        } else {
          setStatus(messageOf(error));
        }
      }
    },
  });
}
