import {type FC, useState} from 'react';
import type {Athlete, RosterEntry, Workout} from '../../../domain/model';
import {isRunning} from '../../../domain/model';
import {showFailure, Toggle} from '../../components';
import {selectRecords, useAppSelector, useServices} from '../../core';
import {rosterEntryOf} from '../../services/recorder/newWorkout';
import {AthletePickerSheet} from './AthletePickerSheet';
import {useCandidates} from './useCandidates';
import {useCorrections} from './useCorrections';
import {useNewAthlete} from './useNewAthlete';

interface AssignChipContainerProps {
  workout: Workout;
  /** Null while the sheet is closed. */
  chipId: string | null;
  onClose: () => void;
}

export const AssignChipContainer: FC<AssignChipContainerProps> = ({
  workout,
  chipId,
  onClose,
}) => {
  const {store} = useServices();
  const {make} = useCorrections(workout);
  const candidates = useCandidates(workout.roster, chipId);
  const library = useAppSelector(state => selectRecords(state, 'athlete'));
  const [keeps, setKeeps] = useState(true);
  // Who wore a chip in a past workout says nothing of who has it today.
  const mayKeep =
    isRunning(workout) && library.every(each => each.chipId !== chipId);

  const assign = (wearer: RosterEntry, record?: Athlete): void => {
    if (chipId === null) {
      return;
    }
    const isKept = mayKeep && keeps && record?.chipId === null;
    if (isKept) {
      store.save({athlete: [{...record, chipId}]}).catch(showFailure);
    }
    make(
      {kind: 'assignChip', chipId, athleteId: wearer.athleteId, isKept},
      `Chip ${chipId} assigned to ${wearer.name}`,
      wearer,
    );
  };

  const newAthlete = useNewAthlete(workout.roster, athlete =>
    assign(rosterEntryOf(athlete), athlete),
  );

  return (
    <AthletePickerSheet
      visible={chipId !== null}
      title={`Who wears chip ${chipId ?? ''}?`}
      message="They get all its passes in this workout, the earlier ones too."
      candidates={candidates}
      onPick={wearer =>
        assign(
          wearer,
          library.find(({id}) => id === wearer.athleteId),
        )
      }
      newAthlete={newAthlete}
      onClose={onClose}>
      {mayKeep && (
        <Toggle
          label="Keep it as their chip"
          detail="For next time, if they have none of their own"
          checked={keeps}
          onChange={setKeeps}
        />
      )}
    </AthletePickerSheet>
  );
};
