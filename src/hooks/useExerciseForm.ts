import type {SegmentDraft} from '../../domain/courseDraft';
import {
  blankPlan,
  draftOf,
  type ExerciseDraft,
  withCourse,
  withMode,
} from '../../domain/exerciseDraft';
import {
  type DistanceUnit,
  type Exercise,
  newId,
  SPORTS,
  type TimingMode,
} from '../../domain/model';
import {exerciseSchema} from '../../domain/validation';
import {selectRecords, useAppSelector} from '../core';
import {getFormErrors} from './getFormErrors';
import {useFormatter} from './useFormatter';
import {type RecordForm, useRecordForm} from './useRecordForm';

interface ExerciseValues extends ExerciseDraft {
  /** That of the typed distances, which a change in Settings must not give another meaning. */
  unit: DistanceUnit;
}

export interface ExerciseForm extends RecordForm<ExerciseValues> {
  setMode: (mode: TimingMode) => void;
  setCourse: (segments: SegmentDraft[]) => void;
}

/** A new exercise starts in the sport of the latest workout. */
export function useExerciseForm(initial: Partial<Exercise>): ExerciseForm {
  const {distanceUnit} = useFormatter();
  const sport = useAppSelector(
    state => selectRecords(state, 'workout')[0]?.exercise.sport ?? SPORTS[0],
  );

  const form = useRecordForm<ExerciseValues, Exercise>({
    kind: 'exercise',
    id: initial.id,
    initialValues: () => ({
      ...draftOf({...blankPlan(sport), ...initial, id: initial.id ?? newId()}),
      unit: distanceUnit,
    }),
    validate: values => getFormErrors(exerciseSchema, values),
    toEdits(values) {
      const saved = exerciseSchema.cast(values, {stripUnknown: true});
      return {saved, edits: {exercise: [saved]}};
    },
  });
  const {values, initialValues, setValues} = form.formik;

  return {
    ...form,
    setMode: mode =>
      setValues({...values, ...withMode(values, mode, initialValues)}),
    setCourse: segments =>
      setValues({...values, ...withCourse(values, segments, initialValues)}),
  };
}
