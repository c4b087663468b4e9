import {array, object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Athlete, Team} from '../model';
import {LIMITS, normalizeChipId} from '../model';
import {allDiffer, chipIdField, idField, maxHrField, nameField} from './fields';

export const athleteSchema: ObjectSchema<Athlete> = object({
  id: idField,
  name: nameField,
  chipId: chipIdField,
  maxHr: maxHrField,
});

type ChipClaim = Pick<Athlete, 'id' | 'chipId'>;

/** The other athlete who has this athlete's chip. */
export function chipOwner(
  athlete: ChipClaim,
  library: Iterable<Athlete>,
): Athlete | null {
  const chipId = normalizeChipId(athlete.chipId ?? '');
  for (const other of library) {
    if (other.chipId === chipId && other.id !== athlete.id) {
      return other;
    }
  }
  return null;
}

/** Why this athlete cannot have this chip, or null if they can. */
export function chipClash(
  athlete: ChipClaim,
  library: Iterable<Athlete>,
): string | null {
  const owner = chipOwner(athlete, library);
  return owner && `Chip ${owner.chipId} belongs to ${owner.name}`;
}

export const teamSchema: ObjectSchema<Team> = object({
  id: idField,
  name: nameField,
  athleteIds: array(idField)
    .required()
    .min(1, 'Choose at least one athlete')
    .max(LIMITS.teamSize, `A team has at most ${LIMITS.teamSize} athletes`)
    .test('unique', 'An athlete is in the team twice', allDiffer),
});
