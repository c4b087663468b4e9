import {type Athlete, newId, type RosterEntry} from '../../../domain/model';
import {showFailure} from '../../components';
import {selectRecords, useAppSelector, useServices} from '../../core';
import type {NewAthleteOption} from './AthletePickerSheet';

/** Lets an `AthletePickerSheet` add an athlete to the library, and passes them to `onAdded`. */
export function useNewAthlete(
  roster: readonly RosterEntry[],
  onAdded: (athlete: Athlete) => void,
): NewAthleteOption {
  const {store} = useServices();
  const library = useAppSelector(state => selectRecords(state, 'athlete'));
  return {
    existingAthletes: [...roster, ...library],
    onAdd(name) {
      const athlete = {id: newId(), name, chipId: null, maxHr: null};
      store.save({athlete: [athlete]}).catch(showFailure);
      onAdded(athlete);
    },
  };
}
