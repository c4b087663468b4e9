import {FormikProvider} from 'formik';
import {type FC, useMemo} from 'react';
import type {Exercise} from '../../../domain/model';
import {disciplineKey, disciplinesOfExercise} from '../../../domain/progress';
import {exercisePlanSchema} from '../../../domain/validation';
import {selectRecord, selectRecords, useAppSelector} from '../../core';
import {useExerciseForm} from '../../hooks/useExerciseForm';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {EditorContainer} from '../Library/EditorContainer';
import {
  type EditorProps,
  EditorRouteContainer,
} from '../Library/EditorRouteContainer';
import {LinkCard} from '../Library/LinkCard';
import {useLibraryNavigation} from '../Library/useLibraryNavigation';
import {CourseCard} from './CourseCard';
import {MetricsCard} from './MetricsCard';
import {RunsCard} from './RunsCard';

const ExerciseEditor: FC<EditorProps<Exercise>> = ({initial}) => {
  const navigation = useLibraryNavigation();
  const form = useExerciseForm(initial);
  const {values} = form.formik;
  const exerciseId = values.id;
  const stored = useAppSelector(state =>
    selectRecord(state, 'exercise', initial.id),
  );
  const workouts = useAppSelector(state => selectRecords(state, 'workout'));

  const timedKeys = useMemo(
    () => disciplinesOfExercise(workouts, exerciseId).map(({key}) => key),
    [workouts, exerciseId],
  );
  const startsAfresh =
    timedKeys.length > 0 &&
    !timedKeys.includes(disciplineKey({exerciseId, exercise: values}));
  // Share sends what the user sees, unless that could not be saved.
  const shared =
    stored && form.dirty && exercisePlanSchema.isValidSync(values)
      ? exercisePlanSchema.cast(values, {stripUnknown: true})
      : stored;

  const aside = (
    <>
      <MetricsCard />
      <RunsCard form={form} />
      {stored && (
        <LinkCard
          icon="trophy-outline"
          title="Leaderboard"
          detail="Each athlete’s best on this course"
          onPress={() =>
            navigation.navigate(Routes.LEADERBOARD, {exerciseId}, {pop: true})
          }
        />
      )}
    </>
  );

  return (
    <FormikProvider value={form.formik}>
      <EditorContainer kind="exercise" {...{initial, form, shared, aside}}>
        <CourseCard form={form} startsAfresh={startsAfresh} />
      </EditorContainer>
    </FormikProvider>
  );
};

export const ExerciseEditorContainer: FC<
  LibraryScreenProps<'ExerciseEditor'>
> = ({route: {params}}) => (
  <EditorRouteContainer {...params} kind="exercise" Editor={ExerciseEditor} />
);
