import type {SignInBody} from '../../domain/api';
import {ApiError} from '../../domain/api';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {NOW} from '../db/database';
import {matchesPassword} from './passwords';
import type {Session} from './sessions';
import {startSession} from './sessions';
import {tryPassword} from './users';

/** A taken address has such an attempt too, so this tells nothing about accounts. */
async function awaitsCode(
  db: Db,
  {email, password}: SignInBody,
): Promise<boolean> {
  const attempt = await db
    .selectFrom('codes')
    .select('password_hash')
    .where(row => row.and({email, purpose: 'signUp'}))
    .where('expires_at', '>', NOW)
    .executeTakeFirst();
  return !!attempt && matchesPassword(attempt.password_hash, password);
}

export async function signIn(
  context: Context,
  body: SignInBody,
  ip: string,
): Promise<Session> {
  const user = await tryPassword(context.db, body, ip);
  if (user) {
    return startSession(context, user);
  }
  throw (await awaitsCode(context.db, body))
    ? new ApiError(
        'unverified',
        'Enter the code from our e-mail to finish signing up.',
      )
    : new ApiError(
        'wrongCredentials',
        'The e-mail address or password is wrong. Check both, or reset your password.',
      );
}
