import type {Schema} from 'yup';
import {ValidationError} from 'yup';
import {LIMITS} from '../../../domain/model';
import {nameKey} from '../../../domain/search';
import {REPLACEMENT_CHARACTER} from './encoding';
import {quoted, RowError} from './problems';

/** Far above any value that is read. Normalising takes quadratic time on a long run of accents. */
const LONGEST_CELL = 300;

/** On one line, without the invisible characters that pasting and old exports leave. */
export const tidy = (cell: string): string =>
  cell
    .replace(/^ +"([^"]*)" *$/, '$1')
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, ' ')
    .trim()
    .slice(0, LONGEST_CELL)
    .normalize('NFC');

/** `Max. HR (bpm)` is `maxhr`. */
export const headingKey = (heading: string): string =>
  nameKey(heading).replace(/[([].*|[^\p{L}\p{N}]/gu, '');

/** Cuts a title that the user can change later to the length of a name. */
export const clipped = (text: string): string =>
  tidy(text.slice(0, LIMITS.nameLength));

/** A cell's value by the rule that the app's own form has for it. */
export function checked<Value>(
  label: string,
  cell: string,
  rule: Schema<Value>,
): Value {
  if (cell.includes(REPLACEMENT_CHARACTER)) {
    throw new RowError(
      `${label} ${quoted(cell)} has lost a letter. Type it again.`,
    );
  }
  try {
    return rule.validateSync(cell);
  } catch (error) {
    throw ValidationError.isError(error)
      ? new RowError(`${label} ${quoted(cell)}: ${error.message}.`)
      : error;
  }
}
