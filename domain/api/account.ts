import {object, string} from 'yup';
import type {InferType} from 'yup';
import {nameField} from '../validation/fields';
import {API_LIMITS} from './limits';

export interface User {
  id: string;
  email: string;
  displayName: string;
  /** Unix milliseconds. */
  createdAt: number;
}

export interface SessionReply {
  accessToken: string;
  /** Absent where it travels as a cookie. */
  refreshToken?: string;
  user: User;
}

/** With this header a browser asks for its refresh token as a cookie that no script can read. */
export const COOKIE_SESSION = {header: 'lapbeam-session', value: 'cookie'};

export const EXPORT_FILE_NAME = 'lapbeam-data.json';

const {emailLength, shortestPassword, longestPassword, codeDigits} = API_LIMITS;
const EMAIL_RULE = 'Enter an address like name@example.com';
const CODE_RULE = `Enter the ${codeDigits} digits from the e-mail`;

export const emailField = string()
  .trim()
  .lowercase()
  .required(EMAIL_RULE)
  .max(emailLength, EMAIL_RULE)
  .email(EMAIL_RULE)
  .matches(/^[^@]*@[^.]*\./, EMAIL_RULE);

const basePasswordField = string().max(
  longestPassword,
  `Use at most ${longestPassword} characters`,
);

const passwordField = basePasswordField.required('Enter your password');

const NEW_PASSWORD_RULE = `Use at least ${shortestPassword} characters`;
const newPasswordField = basePasswordField
  .required(NEW_PASSWORD_RULE)
  .min(shortestPassword, NEW_PASSWORD_RULE);

const codeField = string()
  .transform((typed: string) => typed.replace(/[\s-]/g, ''))
  .required(CODE_RULE)
  .matches(new RegExp(`^\\d{${codeDigits}}$`), CODE_RULE);

const displayNameField = nameField.matches(
  /^[ -\uffff]*$/,
  'Write the name on one line',
);

export const signUpSchema = object({
  email: emailField,
  password: newPasswordField,
  displayName: displayNameField,
});
export type SignUpBody = InferType<typeof signUpSchema>;

export const verifySchema = object({
  email: emailField,
  code: codeField,
  /** Identifies the caller's own sign-up. Required unless sent from that sign-up's IP address. */
  password: passwordField.optional(),
});
export type VerifyBody = InferType<typeof verifySchema>;

export const signInSchema = object({
  email: emailField,
  password: passwordField,
});
export type SignInBody = InferType<typeof signInSchema>;

export const resetSchema = object({email: emailField});
export type ResetBody = InferType<typeof resetSchema>;

export const confirmResetSchema = object({
  email: emailField,
  code: codeField,
  password: newPasswordField,
});
export type ConfirmResetBody = InferType<typeof confirmResetSchema>;

/** Also the body of a sign-out. A browser leaves the token out, and its cookie stands in. */
export const refreshSchema = object({refreshToken: string()});
export type RefreshBody = InferType<typeof refreshSchema>;

export const profileSchema = object({displayName: displayNameField});
export type ProfileBody = InferType<typeof profileSchema>;

export const changePasswordSchema = object({
  password: passwordField,
  newPassword: newPasswordField,
});
export type ChangePasswordBody = InferType<typeof changePasswordSchema>;

export const deleteAccountSchema = object({password: passwordField});
export type DeleteAccountBody = InferType<typeof deleteAccountSchema>;
