import type {PushReply} from '../../domain/api';
import type {Db} from '../db/database';
import {applyChanges} from './applyChanges';
import {readCursor, writeCursor} from './cursor';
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
  // A device that was up to date need not pull back what it has just pushed.
  const wasUpToDate =
    readCursor(since, revisionBefore).position === revisionBefore;
  return {
    results: read.flatMap(item =>
      'draft' in item ? (results.get(item) ?? []) : item,
    ),
    cursor: wasUpToDate ? writeCursor(revision) : since,
  };
}
