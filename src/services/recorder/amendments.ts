import type {Athlete, Correction, RosterEntry} from '../../../domain/model';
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

/**
 * Made twice, a correction is still one, so that one undo takes it back. The athlete that it
 * names joins the roster, unless they are on it.
 */
export const addCorrection =
  (correction: Correction, athlete?: RosterEntry): Amendment =>
  ({corrections, roster}) => ({
    corrections: [...without(corrections, correction), correction],
    ...(athlete &&
      !roster.some(({athleteId}) => athleteId === athlete.athleteId) && {
        roster: [...roster, {...athlete, viaCorrection: true}],
      }),
  });

export const undoCorrection =
  (correction: Correction): Amendment =>
  workout => {
    const corrections = without(workout.corrections, correction);
    const named = new Set(
      corrections.map(each => 'athleteId' in each && each.athleteId),
    );
    const roster = workout.roster.filter(
      ({athleteId, viaCorrection}) => !viaCorrection || named.has(athleteId),
    );
    return roster.length < workout.roster.length
      ? {corrections, roster}
      : {corrections};
  };

/** Several amendments as one, so that all are made or none. */
export const inTurn =
  (amendments: readonly Amendment[]): Amendment =>
  workout =>
    amendments.reduce(
      (changes, amendment) => ({
        ...changes,
        ...amendment({...workout, ...changes}),
      }),
      {},
    );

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

export const removeLatecomer =
  ({id}: Athlete): Amendment =>
  ({roster}) => ({roster: roster.filter(({athleteId}) => athleteId !== id)});
