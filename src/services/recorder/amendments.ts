import type {Athlete, Correction} from '../../../domain/model';
import {passKey} from '../../../domain/model';
import {rosterEntryOf} from './newWorkout';
import type {Amendment} from './types';

const keyOf = (correction: Correction): string =>
  JSON.stringify([
    correction.kind,
    'pass' in correction ? passKey(correction.pass) : correction.chipId,
    'athleteId' in correction && correction.athleteId,
  ]);

function without(
  corrections: Correction[],
  unwanted: Correction,
): Correction[] {
  const key = keyOf(unwanted);
  return corrections.filter(correction => keyOf(correction) !== key);
}

/** Made twice, a correction is still one, so that one undo takes it back. */
export const addCorrection =
  (correction: Correction): Amendment =>
  ({corrections}) => ({
    corrections: [...without(corrections, correction), correction],
  });

export const undoCorrection =
  (correction: Correction): Amendment =>
  ({corrections}) => ({corrections: without(corrections, correction)});

/** One whose chip another athlete already wears comes without it: earlier runs must not move. */
export const addLatecomer =
  (athlete: Athlete): Amendment =>
  ({roster}) => {
    if (roster.some(({athleteId}) => athleteId === athlete.id)) {
      return {};
    }
    const isWorn = roster.some(({chipId}) => chipId === athlete.chipId);
    return {
      roster: [
        ...roster,
        rosterEntryOf(isWorn ? {...athlete, chipId: null} : athlete),
      ],
    };
  };
