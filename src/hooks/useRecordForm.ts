import {
  type FormikContextType,
  type FormikErrors,
  useFormik,
  yupToFormErrors,
} from 'formik';
import {useState} from 'react';
import type {Schema} from 'yup';
import {useServices} from '../core';
import type {Edits} from '../services/storage';

/** What a screen or a sheet needs of the form that it holds. */
export interface FormControls {
  dirty: boolean;
  saving: boolean;
  isSaved: boolean;
  /** Why the last attempt to save did not, for the user. */
  refusal: string | undefined;
  save: () => void;
  /** Starts again, as for another record. */
  reset: () => void;
}

export interface RecordForm<Values> extends FormControls {
  formik: FormikContextType<Values>;
}

interface RecordFormOptions<Values, Saved> {
  initialValues: () => Values;
  validate: (values: Values) => FormikErrors<Values>;
  /** Called with values that are valid. */
  toEdits: (values: Values) => {saved: Saved; edits: Edits};
  onSaved?: (saved: Saved) => void;
}

const MEND_FIELDS = 'Not saved yet. Check the marked fields.';

/** Formik's own `validationSchema` would drop blank fields, which these rules read as "none". */
export function errorsOf<Values>(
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

/** A form that saves to the library. */
export function useRecordForm<Values extends object, Saved>({
  initialValues,
  validate,
  toEdits,
  onSaved,
}: RecordFormOptions<Values, Saved>): RecordForm<Values> {
  const {store} = useServices();
  const [firstValues] = useState(initialValues);
  const [isSaved, setIsSaved] = useState(false);
  const [storeRefusal, setStoreRefusal] = useState<string>();

  const formik = useFormik({
    initialValues: firstValues,
    validate,
    async onSubmit(values) {
      const {saved, edits} = toEdits(values);
      await store.save(edits);
      setIsSaved(true);
      onSaved?.(saved);
    },
  });

  return {
    formik,
    isSaved,
    save() {
      if (!formik.isSubmitting) {
        setStoreRefusal(undefined);
        formik
          .submitForm()
          .catch((error: Error) => setStoreRefusal(error.message));
      }
    },
    dirty: formik.dirty,
    saving: formik.isSubmitting && !formik.isValidating,
    refusal:
      formik.submitCount > 0 && !formik.isValid ? MEND_FIELDS : storeRefusal,
    reset() {
      setIsSaved(false);
      setStoreRefusal(undefined);
      formik.resetForm({values: initialValues()});
    },
  };
}
