import type {PushReply} from '../../domain/api';
import type {Db} from '../db/database';
import {applyChanges} from './applyChanges';
import {lostRevisions, readCursor, upToDateAt, writeCursor} from './cursor';
import {readChanges} from './readChanges';

interface UnreadPush {
  since: string | null;
  changes: unknown[];
  shared?: string[];
}

export async function push(
  db: Db,
  ownerId: string,
  {since, changes, shared}: UnreadPush,
): Promise<PushReply> {
  const read = await readChanges(changes, shared);
  const {results, revisionBefore, revision} = await db
    .transaction()
    .execute(trx =>
      applyChanges(
        trx,
        ownerId,
        read.filter(item => 'draft' in item),
      ),
    );
  let cursor = readCursor(since);
  // After a restore the cursor stays as it is, for the next pull to tell what was lost.
  if (!(await lostRevisions(db, ownerId, cursor))) {
    // A device that was up to date need not pull back what it has just pushed.
    cursor =
      cursor.position === revisionBefore
        ? upToDateAt(revision)
        : {...cursor, heardOf: revision};
  }
  return {
    results: read.flatMap(item =>
      'draft' in item ? (results.get(item) ?? []) : item,
    ),
    cursor: writeCursor(cursor),
  };
}
