import type {ContactBody} from '../../domain/api';
import {API_LIMITS} from '../../domain/api';
import {composeMail} from './layout';
import type {MailContent} from './mailer';

const CODE_TERMS = `It works once, for ${API_LIMITS.codeMinutes} minutes. Do not pass it on to anyone, not even to our support.`;

export const signUpCodeMail = (code: string): MailContent =>
  composeMail(
    'Your Lapbeam sign-up code',
    'Welcome to Lapbeam. Enter this code in the app to finish creating your account:',
    {code},
    CODE_TERMS,
    'If you did not sign up, ignore this e-mail. No account is made without the code.',
  );

export const alreadySignedUpMail = (): MailContent =>
  composeMail(
    'You already have a Lapbeam account',
    'Someone tried to sign up with this address, which already has an account.',
    'If that was you, go back to the app and sign in. If you have forgotten your password, you can reset it there.',
    'If it was not you, ignore this e-mail. Your account has not changed.',
  );

export const resetCodeMail = (code: string): MailContent =>
  composeMail(
    'Reset your Lapbeam password',
    'Enter this code in the app to choose a new password:',
    {code},
    CODE_TERMS,
    'If you did not ask for it, ignore this e-mail. Your password has not changed.',
  );

export const nothingToResetMail = (): MailContent =>
  composeMail(
    'No Lapbeam account uses this address',
    'Someone asked to reset a Lapbeam password, but this address has no account.',
    'If that was you, try the other addresses that you use, or create an account in the app.',
    'If it was not you, ignore this e-mail.',
  );

export const contactMail = ({email, message}: ContactBody): MailContent =>
  composeMail(
    'Lapbeam support request',
    message,
    `Reply to ${email}. The sender typed this address; it has not been checked.`,
  );
