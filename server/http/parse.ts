import {ValidationError} from 'yup';
import type {AnySchema, InferType} from 'yup';
import {ApiError} from '../../domain/api';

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
    return schema.validateSync(value ?? {}, {
      stripUnknown: true,
      disableStackTrace: true,
    });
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
