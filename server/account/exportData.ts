import type {User} from '../../domain/api';
import {RECORD_KINDS} from '../../domain/model';
import type {Db} from '../db/database';
import {listInbox} from '../shares/listInbox';
import {detectionsOf, recordsOf} from '../sync/ownedRecords';

const FORMAT = 1;

/** All of a user's data as one JSON document, with no more than one workout's detections in memory. */
export async function* exportData(db: Db, user: User): AsyncGenerator<string> {
  yield `{"format":${FORMAT},\n"user":${JSON.stringify(user)}`;
  for (const kind of RECORD_KINDS) {
    yield `,\n"${kind}s":[`;
    let separator = '\n';
    for await (const record of recordsOf(db, user.id, kind)) {
      const detections =
        kind === 'workout'
          ? await detectionsOf(db, user.id, record.id)
          : undefined;
      yield separator + JSON.stringify({...record, detections});
      separator = ',\n';
    }
    yield ']';
  }
  yield `,\n"inbox":${JSON.stringify(await listInbox(db, user.id))}}\n`;
}
