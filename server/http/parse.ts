import {ValidationError} from 'yup';
import type {AnySchema, InferType} from 'yup';
import {API_LIMITS, ApiError} from '../../domain/api';
import {formatCount} from '../../domain/format/count';

export const unreadable = (field?: string): ApiError =>
  new ApiError(
    'invalid',
    'Lapbeam could not read that request. Update the app and try again.',
    field,
  );

/** The value as the schema reads it, without the fields that it does not name. */
export function parse<Schema extends AnySchema>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(value ?? {}, {stripUnknown: true});
  } catch (error) {
    // yup's casts throw plain errors at some values of the wrong type.
    if (!(error instanceof ValidationError)) {
      throw unreadable();
    }
    const field = error.path || undefined;
    // Its own message for a wrong type repeats the whole value.
    throw error.type === 'typeError'
      ? unreadable(field)
      : new ApiError('invalid', error.message, field);
  }
}

/** yup reads every item of a list before it minds the length, which takes minutes for millions. */
export function refuseLongLists(body: unknown): void {
  const unseen = [body];
  while (unseen.length > 0) {
    const value = unseen.pop();
    const items =
      typeof value === 'object' && value ? Object.values(value) : [];
    if (items.length > API_LIMITS.listItems) {
      throw new ApiError(
        'tooLarge',
        `That is too much to send. A list has at most ${formatCount(API_LIMITS.listItems)} items.`,
      );
    }
    unseen.push(...items);
  }
}
