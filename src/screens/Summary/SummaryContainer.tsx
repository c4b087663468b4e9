import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {FormikProvider, useFormik} from 'formik';
import {type FC, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {missingPassesNote} from '../../../domain/format';
import {isRunning, type Stored, type Workout} from '../../../domain/model';
import {Timing} from '../../../domain/timing';
import {workoutSchema} from '../../../domain/validation';
import {
  Card,
  Notice,
  Screen,
  showFailure,
  Skeleton,
  submitIfIdle,
} from '../../components';
import {
  selectIsStorageFailing,
  selectLoaded,
  selectRecord,
  useAppSelector,
  useServices,
} from '../../core';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useOpenRecord} from '../../hooks/useOpenRecord';
import {Routes, type SessionStackParams} from '../../navigation/routes';
import {UnknownChipsContainer} from '../Corrections/UnknownChipsContainer';
import {selectSessionPhase} from '../Live/live.slice';
import {useScene} from '../Live/useScene';
import {useDetections} from '../Workout/useDetections';
import {Results} from './Results';
import {SummaryView} from './SummaryView';

interface SummaryProps {
  workout: Stored<Workout>;
  onSaved: () => void;
}

const titleSchema = workoutSchema.pick(['title']);

/** The workout has been stored since Stop, so Save has only its name left to save. */
const Summary: FC<SummaryProps> = ({workout, onSaved}) => {
  const {recorder, store} = useServices();
  const isStorageFailing = useAppSelector(selectIsStorageFailing);
  const scene = useScene(workout);
  const {data: detections, error} = useDetections(workout);
  const timing = useMemo(
    () => detections && new Timing(workout, detections),
    [workout, detections],
  );
  const missing = detections && missingPassesNote(workout, detections);
  const [seen] = useState({title: workout.title});
  const [isSaved, setSaved] = useState(false);
  const formik = useFormik({
    initialValues: seen,
    validationSchema: titleSchema,
    onSubmit: named =>
      recorder
        .amend(workout.id, () => named, seen)
        .then(() => setSaved(true), showFailure),
  });

  const {discardDialog, allowLeaving} = useDiscardGuard(formik.dirty);

  const leaveSummary = useEffectEvent(() => {
    allowLeaving();
    onSaved();
  });
  // On a full disk the write can finish after this screen has unmounted, when no effect runs.
  useEffect(() => {
    if (isSaved) {
      leaveSummary();
    }
  }, [isSaved]);

  return (
    <FormikProvider value={formik}>
      <SummaryView
        workout={workout}
        isSaving={formik.isSubmitting && !formik.isValidating}
        isStorageFailing={isStorageFailing}
        onSave={() => submitIfIdle(formik)}
        onDiscard={() =>
          store.remove('workout', workout.id).catch(showFailure)
        }>
        {missing && <Notice error message={missing} />}
        {timing && (
          <>
            <UnknownChipsContainer
              workout={workout}
              chips={timing.unknownChips()}
            />
            <Results scene={scene} standings={timing.standings()} />
          </>
        )}
        {error && (
          <Notice
            error
            message="The times of this workout could not be read from this device."
          />
        )}
        {!timing && !error && <Skeleton />}
      </SummaryView>
      {discardDialog}
    </FormikProvider>
  );
};

export const SummaryContainer: FC<
  NativeStackScreenProps<SessionStackParams, typeof Routes.SUMMARY>
> = ({
  navigation,
  route: {
    params: {id},
  },
}) => {
  const openRecord = useOpenRecord();
  const workout = useAppSelector(state => selectRecord(state, 'workout', id));
  const allLoaded = useAppSelector(selectLoaded) === 'all';
  const root =
    useAppSelector(selectSessionPhase) === 'running'
      ? Routes.LIVE
      : Routes.NEW_SESSION;
  const hasNoSummary = workout ? isRunning(workout) : allLoaded;

  useEffect(() => {
    if (hasNoSummary) {
      navigation.popTo(root);
    }
  }, [hasNoSummary, navigation, root]);

  const showWorkout = (): void => {
    const wasFocused = navigation.isFocused();
    navigation.popTo(root);
    if (wasFocused) {
      openRecord('workout', id);
    }
  };

  return workout && !hasNoSummary ? (
    <Summary workout={workout} onSaved={showWorkout} />
  ) : (
    <Screen title="Summary">
      <Card>
        <Skeleton heading />
      </Card>
    </Screen>
  );
};
