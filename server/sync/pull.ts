import {sql} from 'kysely';
import type {PullReply} from '../../domain/api';
import {BYTES_PER_DETECTION, SYNC_LIMITS} from '../../domain/api';
import {inSlices} from '../../domain/inSlices';
import type {Db} from '../db/database';
import {readBatches} from './batches';
import {lastRevision} from './counter';
import type {Cursor} from './cursor';
import {lostRevisions, readCursor, upToDateAt, writeCursor} from './cursor';
import {findRows, toServerRecord} from './records';

export async function pull(
  db: Db,
  ownerId: string,
  since: string | null,
): Promise<PullReply> {
  const cursor = readCursor(since);
  const latest = writeCursor(upToDateAt(await lastRevision(db, ownerId)));
  // Most pulls are an open app asking whether anything is new.
  if (writeCursor(cursor) === latest) {
    return {records: [], cursor: latest, remaining: 0};
  }
  const lost = await lostRevisions(db, ownerId, cursor);
  // Starting over brings back the records whose deletion was lost, so that all devices agree.
  const from = lost
    ? {...upToDateAt(0), caughtUpAt: Math.min(cursor.caughtUpAt, lost.after)}
    : cursor;
  const page = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(snapshot => readPage(snapshot, ownerId, from));
  return {...page, lost};
}

async function readPage(
  snapshot: Db,
  ownerId: string,
  {position, caughtUpAt, heardOf}: Cursor,
): Promise<PullReply> {
  const changed = snapshot
    .selectFrom('records')
    .where('owner_id', '=', ownerId)
    .where('revision', '>', position);
  const {total} = await changed
    .select(sql<number>`count(*)::integer`.as('total'))
    .executeTakeFirstOrThrow();
  const heads = await changed
    .select(['id', 'revision', 'created_revision', 'detection_count'])
    .select(sql<number>`coalesce(octet_length(data), 0)`.as('bytes'))
    .orderBy('revision')
    .limit(SYNC_LIMITS.recordsPerPull)
    .execute();

  const inlineCount = (head: (typeof heads)[number]): number =>
    head.created_revision > caughtUpAt &&
    head.detection_count <= SYNC_LIMITS.inlineDetections
      ? head.detection_count
      : 0;
  const [page = []] = inSlices(
    heads,
    SYNC_LIMITS.pageBytes,
    head => head.bytes + inlineCount(head) * BYTES_PER_DETECTION,
  );
  const rows = await findRows(
    snapshot,
    ownerId,
    page.map(({id}) => id),
  );
  const batches = await readBatches(
    snapshot,
    ownerId,
    page.filter(inlineCount).map(({id}) => id),
  );

  const remaining = total - page.length;
  const reached = page.at(-1)?.revision ?? position;
  return {
    records: Array.from(rows.values(), row => ({
      ...toServerRecord(row),
      batches: batches.get(row.id),
    })),
    cursor: writeCursor({
      position: reached,
      caughtUpAt: remaining > 0 ? caughtUpAt : reached,
      heardOf: Math.max(heardOf, reached),
    }),
    remaining,
  };
}
