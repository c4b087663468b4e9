import {normalizeIP} from '@fastify/rate-limit';
import type {Selectable} from 'kysely';
import type {SignInBody, User} from '../../domain/api';
import {sessionEnded} from '../../domain/api';
import type {Db} from '../db/database';
import type {UsersTable} from '../db/schema';
import {matchesPassword} from './passwords';
import type {Claim} from './quotas';
import {refund, spend} from './quotas';

export type UserRow = Selectable<UsersTable>;

export const toUser = (row: UserRow): User => ({
  id: row.id,
  email: row.email,
  displayName: row.display_name,
  createdAt: row.created_at.getTime(),
});

export const findUser = (db: Db, email: string): Promise<UserRow | undefined> =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export async function loadUser(db: Db, id: string): Promise<UserRow> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!user) {
    throw sessionEnded();
  }
  return user;
}

/** The user whose password this is, if any. Every wrong guess is counted. */
export async function tryPassword(
  db: Db,
  {email, password}: SignInBody,
  ip: string,
): Promise<UserRow | undefined> {
  const claims: Claim[] = [
    ['passwordsFromNetwork', email, normalizeIP(ip)],
    ['passwordsForAddress', email],
  ];
  await spend(db, ...claims);
  const user = await findUser(db, email);
  if (!(await matchesPassword(user?.password_hash, password))) {
    return undefined;
  }
  await refund(db, ...claims);
  return user;
}
