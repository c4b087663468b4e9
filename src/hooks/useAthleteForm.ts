import type {FormikErrors} from 'formik';
import {type Athlete, newId} from '../../domain/model';
import {athleteSchema, chipClash, chipOwner} from '../../domain/validation';
import {selectRecords, useAppSelector} from '../core';
import {getFormErrors} from './getFormErrors';
import {type ChipListener, useChipListener} from './useChipListener';
import {type RecordForm, useRecordForm} from './useRecordForm';

type TypedAthlete = Record<keyof Athlete, string>;

interface AthleteValues extends TypedAthlete {
  /** The athlete whose chip the user has agreed to take. */
  takeChipFrom: string | null;
}

export interface AthleteForm extends RecordForm<AthleteValues> {
  /** The other athlete who has the chip that is typed. */
  owner: Athlete | null;
  listener: ChipListener | null;
}

export function athleteErrors(
  typed: TypedAthlete,
  others: readonly Athlete[],
): FormikErrors<TypedAthlete> {
  const clash = chipClash(typed, others);
  return {
    ...getFormErrors(athleteSchema, typed),
    ...(clash && {chipId: clash}),
  };
}

/** For `AthleteFields`. Without an id in `initial`, it makes a new athlete. */
export function useAthleteForm(
  initial: Partial<Athlete>,
  onSaved?: (athlete: Athlete) => void,
): AthleteForm {
  const library = useAppSelector(state => selectRecords(state, 'athlete'));

  const form = useRecordForm<AthleteValues, Athlete>({
    kind: 'athlete',
    id: initial.id,
    initialValues: () => ({
      id: initial.id ?? newId(),
      name: initial.name ?? '',
      chipId: initial.chipId ?? '',
      maxHr: String(initial.maxHr ?? ''),
      takeChipFrom: null,
    }),
    validate: values =>
      athleteErrors(
        values,
        library.filter(({id}) => id !== values.takeChipFrom),
      ),
    toEdits(values) {
      const saved = athleteSchema.cast(values, {stripUnknown: true});
      const owner = chipOwner(saved, library);
      return {
        saved,
        edits: {athlete: owner ? [{...owner, chipId: null}, saved] : [saved]},
      };
    },
    onSaved,
  });

  const listener = useChipListener(chipId => {
    void form.formik.setFieldTouched('chipId', true, false);
    void form.formik.setFieldValue('chipId', chipId);
  });

  return {
    ...form,
    listener,
    owner: chipOwner(form.formik.values, library),
    reset() {
      listener?.stop();
      form.reset();
    },
  };
}
