import {object, string} from 'yup';
import type {InferType} from 'yup';
import {formatCount} from '../format/count';
import {emailField} from './account';
import {API_LIMITS} from './limits';

export const contactSchema = object({
  /** Where the answer goes. */
  email: emailField,
  message: string()
    .trim()
    .required('Tell us how we can help')
    .max(
      API_LIMITS.messageLength,
      `Use at most ${formatCount(API_LIMITS.messageLength)} characters`,
    ),
});
export type ContactBody = InferType<typeof contactSchema>;
