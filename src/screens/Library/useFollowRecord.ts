import {useEffect, useEffectEvent, useState} from 'react';
import {sameContent} from '../../../domain/model';
import type {FormControls} from '../../hooks/useRecordForm';

/**
 * Keeps an untouched form up to date with its record, which a sync may change at any time. Where
 * the form has edits, it gives the function that drops them and catches up, for the user to choose.
 */
export function useFollowRecord(
  record: object,
  form: FormControls,
): (() => void) | null {
  const [base, setBase] = useState(record);
  const behind = !form.saving && !form.isSaved && !sameContent(base, record);
  const catchUp = (): void => {
    setBase(record);
    form.reset();
  };

  const follow = useEffectEvent(catchUp);
  useEffect(() => {
    if (behind && !form.dirty) {
      follow();
    }
  }, [behind, form.dirty]);

  return behind && form.dirty ? catchUp : null;
}
