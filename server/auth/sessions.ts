import type {SessionReply} from '../../domain/api';
import {sessionEnded} from '../../domain/api';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {minutesFromNow, NOW} from '../db/database';
import {signAccessToken} from './accessTokens';
import {digest, keyedDigest, randomSecret} from './secrets';
import type {UserRow} from './users';
import {loadUser, toUser} from './users';

export type Session = Required<SessionReply>;
type SessionContext = Pick<Context, 'db' | 'settings'>;

/** From its last refresh: longer than an off-season. */
export const SESSION_MINUTES = 365 * 24 * 60;

// A refresh token is `family.secret`. The family stays for the session's life, and the secret rotates.
const familyOf = (refreshToken: string): string =>
  refreshToken.split('.', 1).join('');

const toSession = async (
  secret: string,
  sessionId: string,
  user: UserRow,
  refreshToken: string,
): Promise<Session> => ({
  accessToken: await signAccessToken(secret, {userId: user.id, sessionId}),
  refreshToken,
  user: toUser(user),
});

export async function startSession(
  {db, settings}: SessionContext,
  user: UserRow,
): Promise<Session> {
  const refreshToken = `${randomSecret()}.${randomSecret()}`;
  // Only while the password is still the one that was checked: a sign-in must not outrun a reset.
  const session = await db
    .insertInto('sessions')
    .columns(['user_id', 'family_hash', 'token_hash', 'expires_at'])
    .expression(
      db
        .selectFrom('users')
        .select(({val}) => [
          'id',
          val(digest(familyOf(refreshToken))).as('family_hash'),
          val(digest(refreshToken)).as('token_hash'),
          minutesFromNow(SESSION_MINUTES).as('expires_at'),
        ])
        .where('id', '=', user.id)
        .where('password_hash', '=', user.password_hash)
        .forShare(),
    )
    .returning('id')
    .executeTakeFirst();
  if (!session) {
    throw sessionEnded();
  }
  return toSession(settings.TOKEN_SECRET, session.id, user, refreshToken);
}

/**
 * A token always has the same successor, and stays good until that one is used, so a lost reply
 * or two tabs at once sign nobody out. An older token can only be a copy, and ends the session.
 */
export async function refreshSession(
  {db, settings}: SessionContext,
  refreshToken: string,
): Promise<Session> {
  const family = familyOf(refreshToken);
  const presented = digest(refreshToken);
  const successor = `${family}.${keyedDigest(settings.TOKEN_SECRET, 'refresh', refreshToken)}`;
  const session = await db
    .updateTable('sessions')
    .set({
      token_hash: digest(successor),
      previous_hash: presented,
      expires_at: minutesFromNow(SESSION_MINUTES),
    })
    .where('family_hash', '=', digest(family))
    .where(row => row.or({token_hash: presented, previous_hash: presented}))
    .where('expires_at', '>', NOW)
    .returning(['id', 'user_id'])
    .executeTakeFirst();
  if (!session) {
    await endSession(db, refreshToken);
    throw sessionEnded();
  }
  const user = await loadUser(db, session.user_id);
  return toSession(settings.TOKEN_SECRET, session.id, user, successor);
}

export async function endSession(db: Db, refreshToken: string): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('family_hash', '=', digest(familyOf(refreshToken)))
    .execute();
}
