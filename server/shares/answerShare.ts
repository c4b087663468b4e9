import type {AnsweredShare, ShareAnswer} from '../../domain/api';
import {ApiError} from '../../domain/api';
import type {Db} from '../db/database';
import {addRecord} from '../sync/ownedRecords';
import type {SharedRecord} from './readShare';

/** The first answer holds. Giving it again, from any device, changes nothing. */
export const answerShare = (
  db: Db,
  userId: string,
  id: string,
  state: ShareAnswer,
): Promise<AnsweredShare> =>
  db.transaction().execute(async trx => {
    const share = await trx
      .selectFrom('shares')
      .select(['kind', 'state', 'record_id', 'payload'])
      .where('id', '=', id)
      .where('to_user_id', '=', userId)
      .forUpdate()
      .executeTakeFirst();
    if (!share) {
      throw new ApiError('notFound', 'That share is no longer in your inbox.');
    }
    if (share.payload !== null) {
      if (state === 'accepted') {
        const record: SharedRecord = JSON.parse(share.payload);
        await addRecord(trx, userId, record);
      }
      await trx
        .updateTable('shares')
        .set({state, payload: null, preview: null})
        .where('id', '=', id)
        .execute();
    } else if (share.state !== state) {
      throw new ApiError(
        'conflict',
        `You have already ${share.state} this share.`,
      );
    }
    return {
      id,
      kind: share.kind,
      state,
      recordId: state === 'accepted' ? share.record_id : null,
    };
  });
