import type {ConfirmResetBody, ResetBody} from '../../domain/api';
import type {Context} from '../context';
import {nothingToResetMail, resetCodeMail} from '../mail/messages';
import {redeemCode, sendCode, wrongCode} from './codes';
import {hashPassword} from './passwords';
import type {Session} from './sessions';
import {startSession} from './sessions';
import {findUser} from './users';

/** An address without an account is mailed too, so neither time nor failure tells them apart. */
export async function requestReset(
  context: Context,
  {email}: ResetBody,
  ip: string,
): Promise<void> {
  const user = await findUser(context.db, email);
  await sendCode(
    context,
    {email, purpose: 'reset', display_name: null, password_hash: null},
    ip,
    user ? resetCodeMail : nothingToResetMail,
  );
}

/** Ends every session, and starts a new one for the caller. */
export const confirmReset = (
  context: Context,
  {email, code, password}: ConfirmResetBody,
): Promise<Session> =>
  redeemCode(context, {email, code, purpose: 'reset'}, async db => {
    const user = await db
      .updateTable('users')
      .set({password_hash: await hashPassword(password)})
      .where('email', '=', email)
      .returningAll()
      .executeTakeFirst();
    if (!user) {
      throw wrongCode();
    }
    await db.deleteFrom('sessions').where('user_id', '=', user.id).execute();
    return startSession({...context, db}, user);
  });
