import type {Correction, RosterEntry, Workout} from '../../../domain/model';
import {showFailure, showToast} from '../../components';
import {useServices} from '../../core';
import type {Amendment} from '../../services/recorder';
import {addCorrection, inTurn, undoCorrection} from '../../services/recorder';

/** Each says `done` in a toast that offers Undo. */
export interface Corrector {
  /** `athlete` is the one that the correction names, who need not be on the roster yet. */
  make(
    correction: Correction,
    done: string,
    athlete?: RosterEntry,
    onUndone?: () => void,
  ): void;
  makeAll(corrections: readonly Correction[], done: string): void;
  takeBack(corrections: readonly Correction[], done: string): void;
}

/** Corrects a workout, running or finished. */
export function useCorrections({
  id,
  roster,
}: Pick<Workout, 'id' | 'roster'>): Corrector {
  const {recorder} = useServices();

  const amend = (amendment: Amendment, onDone?: () => void): void => {
    void recorder.amend(id, amendment).then(onDone, showFailure);
  };

  const amendWithUndo = (
    amendment: Amendment,
    undo: Amendment,
    done: string,
    onUndone?: () => void,
  ): void =>
    amend(amendment, () =>
      showToast(done, {
        action: {label: 'Undo', onPress: () => amend(undo, onUndone)},
      }),
    );

  const restore = (correction: Correction): Amendment =>
    addCorrection(
      correction,
      'athleteId' in correction
        ? roster.find(({athleteId}) => athleteId === correction.athleteId)
        : undefined,
    );

  return {
    make: (correction, done, athlete, onUndone) =>
      amendWithUndo(
        addCorrection(correction, athlete),
        undoCorrection(correction),
        done,
        onUndone,
      ),
    makeAll: (corrections, done) =>
      amendWithUndo(
        inTurn(corrections.map(restore)),
        inTurn(corrections.map(undoCorrection)),
        done,
      ),
    takeBack: (corrections, done) =>
      amendWithUndo(
        inTurn(corrections.map(undoCorrection)),
        inTurn(corrections.map(restore)),
        done,
      ),
  };
}
