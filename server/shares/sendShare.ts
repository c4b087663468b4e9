import {shareSchema} from '../../domain/api';
import {spend} from '../auth/quotas';
import type {Db} from '../db/database';
import {parse} from '../http/parse';
import {readShare} from './readShare';

/** Does the same work whether or not the address has an account, so its time tells nothing. */
export async function sendShare(
  db: Db,
  senderId: string,
  body: unknown,
): Promise<void> {
  const {email, kind} = parse(shareSchema, body);
  await spend(db, ['sharesFromUser', senderId]);
  const {record, preview} = readShare(kind, body);
  await db
    .insertInto('shares')
    .values({
      from_user_id: senderId,
      to_user_id: db
        .selectFrom('users')
        .select('id')
        .where('email', '=', email),
      kind,
      record_id: record.data.id,
      preview: JSON.stringify(preview),
      payload: JSON.stringify(record),
    })
    .execute();
}
