import {type FC, useMemo} from 'react';
import {trendsOf} from '../../../domain/progress';
import {
  selectHistory,
  selectRecord,
  selectRecords,
  selectRecordsById,
  useAppSelector,
} from '../../core';
import {useOpenNewSession} from '../../hooks/useOpenNewSession';
import {usePushWorkout} from '../../hooks/usePushWorkout';
import {type LibraryScreenProps, Routes} from '../../navigation/routes';
import {AbsentRecordContainer} from '../Library/AbsentRecordContainer';
import {ProgressView} from './ProgressView';
import {useMarkWords} from './useMarkWords';
import {disciplineOption} from './wording';

export const ProgressContainer: FC<LibraryScreenProps<'Progress'>> = ({
  route,
  navigation,
}) => {
  const {athleteId} = route.params;
  const athlete = useAppSelector(state =>
    selectRecord(state, 'athlete', athleteId),
  );
  const teams = useAppSelector(state => selectRecords(state, 'team'));
  const exercises = useAppSelector(state =>
    selectRecordsById(state, 'exercise'),
  );
  const history = useAppSelector(selectHistory);
  const words = useMarkWords();
  const openNewSession = useOpenNewSession();
  const pushWorkout = usePushWorkout();

  const trends = useMemo(
    () =>
      history &&
      trendsOf(history, athleteId).map(trend => ({
        ...trend,
        option: disciplineOption(trend, exercises, words.format),
      })),
    [history, athleteId, exercises, words.format],
  );

  return athlete ? (
    <ProgressView
      {...{athlete, trends, words}}
      teamNames={teams
        .filter(({athleteIds}) => athleteIds.includes(athleteId))
        .map(({name}) => name)}
      onEdit={() =>
        navigation.navigate(Routes.ATHLETE_EDITOR, {id: athleteId}, {pop: true})
      }
      onOpen={mark => pushWorkout(mark.workout.id, mark.athleteId)}
      onStart={() => openNewSession({who: 'athlete', athleteId})}
    />
  ) : (
    <AbsentRecordContainer kind="athlete" title="Progress" />
  );
};
