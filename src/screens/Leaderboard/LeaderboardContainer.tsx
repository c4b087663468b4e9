import {type FC, useMemo} from 'react';
import {disciplinesOfExercise} from '../../../domain/progress';
import {selectHistory, selectRecordsById, useAppSelector} from '../../core';
import {useOpenNewSession} from '../../hooks/useOpenNewSession';
import {usePushWorkout} from '../../hooks/usePushWorkout';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {AbsentRecordContainer} from '../Library/AbsentRecordContainer';
import {useMarkWords} from '../Progress/useMarkWords';
import {disciplineOption} from '../Progress/wording';
import {LeaderboardView} from './LeaderboardView';

export const LeaderboardContainer: FC<LibraryScreenProps<'Leaderboard'>> = ({
  route,
  navigation,
}) => {
  const {exerciseId} = route.params;
  const exercises = useAppSelector(state =>
    selectRecordsById(state, 'exercise'),
  );
  const athletes = useAppSelector(state => selectRecordsById(state, 'athlete'));
  const history = useAppSelector(selectHistory);
  const words = useMarkWords();
  const openNewSession = useOpenNewSession();
  const pushWorkout = usePushWorkout();

  const courses = useMemo(
    () =>
      history &&
      disciplinesOfExercise(history, exerciseId).map(course => ({
        ...course,
        option: disciplineOption(course, exercises, words.format),
      })),
    [history, exerciseId, exercises, words.format],
  );

  const exercise = exercises.get(exerciseId);
  return exercise ? (
    <LeaderboardView
      {...{exercise, courses, words}}
      nameOf={({athleteId, workout}) =>
        (
          athletes.get(athleteId) ??
          workout.roster.find(entry => entry.athleteId === athleteId)
        )?.name ?? ''
      }
      onEdit={() =>
        navigation.navigate(
          Routes.EXERCISE_EDITOR,
          {id: exerciseId},
          {pop: true},
        )
      }
      onOpen={mark => pushWorkout(mark.workout.id, mark.athleteId)}
      onStart={() => openNewSession({sport: exercise.sport, exerciseId})}
    />
  ) : (
    <AbsentRecordContainer kind="exercise" title="Leaderboard" />
  );
};
