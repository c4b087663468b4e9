import type {InboxShare} from '../../domain/api';
import type {Db} from '../db/database';

/** Older ones show as these are answered. */
const NEWEST = 200;

export async function listInbox(db: Db, userId: string): Promise<InboxShare[]> {
  const rows = await db
    .selectFrom('shares')
    .innerJoin('users', 'users.id', 'from_user_id')
    .select([
      'shares.id',
      'shares.created_at',
      'preview',
      'display_name',
      'email',
    ])
    .where('to_user_id', '=', userId)
    .where('state', '=', 'pending')
    .$narrowType<{preview: string}>()
    .orderBy('shares.created_at', 'desc')
    .limit(NEWEST)
    .execute();
  return rows.map(row => ({
    id: row.id,
    from: {displayName: row.display_name, email: row.email},
    createdAt: row.created_at.getTime(),
    ...JSON.parse(row.preview),
  }));
}
