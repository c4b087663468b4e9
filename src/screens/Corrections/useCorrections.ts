import type {
  Athlete,
  Correction,
  RosterEntry,
  Workout,
} from '../../../domain/model';
import {showFailure, showToast} from '../../components';
import {useServices} from '../../core';
import type {Amendment} from '../../services/recorder';
import {
  addCorrection,
  findChipKeeper,
  inTurn,
  undoCorrection,
} from '../../services/recorder';

/** Each says `done` in a toast that offers Undo. */
export interface Corrector {
  /** `athlete` is the one that the correction names, who need not be on the roster yet. */
  make(correction: Correction, done: string, athlete?: RosterEntry): void;
  makeAll(corrections: readonly Correction[], done: string): void;
  /** Also removes from the library a chip that one of `corrections` put there. */
  takeBack(corrections: readonly Correction[], done: string): void;
}

/** Corrects a workout, running or finished. */
export function useCorrections(workout: Workout): Corrector {
  const {id, roster} = workout;
  const {recorder, store} = useServices();

  const amend = (amendment: Amendment, onDone?: () => void): void => {
    void recorder.amend(id, amendment).then(onDone, showFailure);
  };

  const offerUndo = (
    message: string,
    undo: Amendment,
    onUndone?: () => void,
  ): void =>
    showToast(message, {
      action: {label: 'Undo', onPress: () => amend(undo, onUndone)},
    });

  const saveAthlete = (athlete: Athlete): void => {
    store.save({athlete: [athlete]}).catch(showFailure);
  };

  const restore = (correction: Correction): Amendment =>
    addCorrection(
      correction,
      'athleteId' in correction
        ? roster.find(({athleteId}) => athleteId === correction.athleteId)
        : undefined,
    );

  /** Removes the chips that `corrections` put in the library. Returns their owners as they were. */
  const releaseKeptChips = (corrections: readonly Correction[]): Athlete[] => {
    const chipKeepers = corrections.flatMap(
      correction =>
        findChipKeeper(store.records.get(), workout, correction) ?? [],
    );
    chipKeepers.forEach(athlete => saveAthlete({...athlete, chipId: null}));
    return chipKeepers;
  };

  const takeBack: Corrector['takeBack'] = (corrections, done) =>
    amend(inTurn(corrections.map(undoCorrection)), () => {
      const chipKeepers = releaseKeptChips(corrections);
      const libraryChanges = chipKeepers.map(
        ({name, chipId}) => `${name} no longer has chip ${chipId}`,
      );
      offerUndo(
        [done, ...libraryChanges].join('. '),
        inTurn(corrections.map(restore)),
        () => chipKeepers.forEach(saveAthlete),
      );
    });

  return {
    make: (correction, done, athlete) =>
      amend(addCorrection(correction, athlete), () =>
        offerUndo(done, undoCorrection(correction), () =>
          releaseKeptChips([correction]),
        ),
      ),
    makeAll: (corrections, done) =>
      amend(inTurn(corrections.map(restore)), () =>
        offerUndo(done, inTurn(corrections.map(undoCorrection))),
      ),
    takeBack,
  };
}
