import {type FormikContextType, type FormikErrors, useFormik} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';
import {contentOf, type RecordKind, sameContent} from '../../domain/model';
import {selectRecord, useAppSelector, useServices} from '../core';
import type {Edits} from '../services/storage';

/** What a screen or a sheet needs of the form that it holds. */
export interface FormControls {
  dirty: boolean;
  saving: boolean;
  isSaved: boolean;
  /** A sync has changed or deleted the record under the user's edits, which then save as a copy. */
  isStale: boolean;
  /** Why the last attempt to save did not, for the user. */
  refusal: string | undefined;
  save: () => void;
  /** Starts again, from the record as it is now or with another new one. */
  reset: () => void;
}

export interface RecordForm<Values> extends FormControls {
  formik: FormikContextType<Values>;
}

interface RecordFormOptions<Values, Saved> {
  kind: RecordKind;
  /** Absent for a new record. */
  id: string | undefined;
  initialValues: () => Values;
  validate: (values: Values) => FormikErrors<Values>;
  /** Called with values that are valid. */
  toEdits: (values: Values) => {saved: Saved; edits: Edits};
  onSaved?: (saved: Saved) => void;
}

const MEND_FIELDS = 'Not saved yet. Check the marked fields.';

/** A form that saves to the library. */
export function useRecordForm<Values extends object, Saved>({
  kind,
  id,
  initialValues,
  validate,
  toEdits,
  onSaved,
}: RecordFormOptions<Values, Saved>): RecordForm<Values> {
  const {store} = useServices();
  const stored = useAppSelector(state => selectRecord(state, kind, id));
  const [base, setBase] = useState(stored);
  const [firstValues] = useState(initialValues);
  const [isSaved, setIsSaved] = useState(false);
  const [storeRefusal, setStoreRefusal] = useState<string>();

  const formik = useFormik({
    initialValues: firstValues,
    validate,
    async onSubmit(values) {
      const {saved, edits} = toEdits(values);
      await store.save({...edits, basedOn: base && [base]});
      setIsSaved(true);
      onSaved?.(saved);
    },
  });

  function reset(): void {
    setBase(stored);
    setIsSaved(false);
    setStoreRefusal(undefined);
    formik.resetForm({values: initialValues()});
  }

  const isBehind =
    !formik.isSubmitting &&
    !isSaved &&
    !sameContent(base && contentOf(base), stored && contentOf(stored));
  const catchUp = useEffectEvent(reset);
  useEffect(() => {
    if (isBehind && !formik.dirty) {
      catchUp();
    }
  }, [isBehind, formik.dirty]);

  return {
    formik,
    isStale: isBehind && formik.dirty,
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
    reset,
  };
}
