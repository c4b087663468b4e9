import type {FC} from 'react';
import type {Athlete, Workout} from '../../../domain/model';
import {showFailure, showToast} from '../../components';
import {selectRecords, useAppSelector, useServices} from '../../core';
import {addLatecomer, removeLatecomer} from '../../services/recorder';
import {rosterEntryOf} from '../../services/recorder/newWorkout';
import {AthletePickerSheet} from '../Corrections/AthletePickerSheet';
import {useNewAthlete} from '../Corrections/useNewAthlete';
import {chipLabel} from '../Library/wording';

interface LatecomerContainerProps {
  workout: Workout;
  visible: boolean;
  onClose: () => void;
}

export const LatecomerContainer: FC<LatecomerContainerProps> = ({
  workout,
  ...sheet
}) => {
  const {recorder} = useServices();
  const library = useAppSelector(state => selectRecords(state, 'athlete'));
  const presentIds = new Set(workout.roster.map(({athleteId}) => athleteId));
  const absent = library.filter(({id}) => !presentIds.has(id));

  const add = (athlete: Athlete): void => {
    const undo = {
      label: 'Undo',
      onPress: () =>
        recorder.amend(workout.id, removeLatecomer(athlete)).catch(showFailure),
    };
    recorder
      .amend(workout.id, addLatecomer(athlete))
      .then(
        () => showToast(`${athlete.name} has joined`, {action: undo}),
        showFailure,
      );
  };

  const newAthlete = useNewAthlete(workout.roster, add);

  return (
    <AthletePickerSheet
      {...sheet}
      title="Add a latecomer"
      message="Any passes that their chip has already made count too."
      candidates={absent.map(athlete => ({
        athlete: rosterEntryOf(athlete),
        detail: chipLabel(athlete),
      }))}
      onPick={({athleteId}) =>
        absent.filter(({id}) => id === athleteId).forEach(add)
      }
      newAthlete={newAthlete}
    />
  );
};
