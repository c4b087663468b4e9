import type {SignUpBody, VerifyBody} from '../../domain/api';
import {ApiError} from '../../domain/api';
import type {Context} from '../context';
import {alreadySignedUpMail, signUpCodeMail} from '../mail/messages';
import {hashIp, redeemCode, sendCode, wrongCode} from './codes';
import {hashPassword, matchesPassword} from './passwords';
import type {Session} from './sessions';
import {startSession} from './sessions';
import {findUser} from './users';

/**
 * Makes no account yet: name and password wait beside their code, so signing up with another's
 * address reserves nothing. A taken address goes through the same steps, with a different mail.
 */
export async function signUp(
  context: Context,
  {email, password, displayName}: SignUpBody,
  ip: string,
): Promise<void> {
  const taken = await findUser(context.db, email);
  await sendCode(
    context,
    {
      email,
      purpose: 'signUp',
      display_name: displayName,
      password_hash: await hashPassword(password),
    },
    ip,
    taken ? alreadySignedUpMail : signUpCodeMail,
  );
}

/**
 * The code proves access to the mailbox, but anyone may have requested it. The caller must also
 * match the sign-up: by `password`, or without one by `ip`.
 */
export const verifySignUp = (
  context: Context,
  {email, code, password}: VerifyBody,
  ip: string,
): Promise<Session> =>
  redeemCode(
    context,
    {email, code, purpose: 'signUp'},
    async (db, {display_name, password_hash, ip_hash}) => {
      const isOwnAttempt =
        password === undefined
          ? ip_hash === hashIp(context.settings.TOKEN_SECRET, ip)
          : await matchesPassword(password_hash, password);
      if (!isOwnAttempt) {
        throw new ApiError(
          'wrongCode',
          'That code belongs to a sign-up with a different password. Check your password, or ask for a new code.',
        );
      }
      if (!display_name || !password_hash) {
        throw wrongCode();
      }
      const user = await db
        .insertInto('users')
        .values({email, display_name, password_hash})
        .onConflict(conflict => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user) {
        throw wrongCode();
      }
      return startSession({...context, db}, user);
    },
  );
