import {number, string} from 'yup';
import type {NumberSchema} from 'yup';
import {formatCount} from '../format/count';
import {LIMITS} from '../model';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const idField = string()
  .required('An id is missing')
  .matches(UUID, 'An id is not a UUID');

export const nameField = string()
  .trim()
  .required('Enter a name')
  .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters`);

export const noteField = string()
  .defined()
  .max(
    LIMITS.noteLength,
    `Use at most ${formatCount(LIMITS.noteLength)} characters`,
  );

const CHIP_RULE = `Use 1 to ${LIMITS.chipIdLength} letters, digits or signs, without accents`;

/** Blank becomes null: the athlete has no chip. */
export const chipIdField = string()
  .trim()
  .uppercase()
  .transform((chipId: string) => chipId || null)
  .max(LIMITS.chipIdLength, CHIP_RULE)
  .matches(/^[ -~]+$/, CHIP_RULE)
  .nullable()
  .defined();

export function wholeNumberField(
  lowest: number,
  highest: number,
): NumberSchema<number> {
  const rule = `Enter a whole number from ${formatCount(lowest)} to ${formatCount(highest)}`;
  return number()
    .transform((value: number, typed: unknown) =>
      typeof typed === 'string' && typed.trim() === '' ? null : value,
    )
    .typeError(rule)
    .integer(rule)
    .min(lowest, rule)
    .max(highest, rule)
    .required(rule);
}

export const maxHrField = wholeNumberField(
  LIMITS.lowestMaxHr,
  LIMITS.highestMaxHr,
).nullable();

export const allDiffer = (values: readonly unknown[] = []): boolean =>
  new Set(values).size === values.length;
