import {sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import type {ServerRecord} from '../../domain/api';
import type {AnyRecord} from '../../domain/model';
import {isAthlete, isWorkout} from '../../domain/model';
import type {Db} from '../db/database';
import type {RecordRow} from './tables';

/** One parameter, however many values: `in` would take one for each. */
export const anyOf = (values: string[]): RawBuilder<string> =>
  sql`any(${values})`;

export const dataOf = ({data}: Pick<RecordRow, 'data'>): AnyRecord | null =>
  data === null ? null : JSON.parse(data);

export const columnsOf = (
  data: AnyRecord | null,
): Pick<RecordRow, 'data' | 'chip_id' | 'detection_count'> => ({
  data: data && JSON.stringify(data),
  chip_id: data && isAthlete(data) ? data.chipId : null,
  detection_count: data && isWorkout(data) ? data.detectionCount : 0,
});

export const toServerRecord = (row: RecordRow): ServerRecord => ({
  kind: row.kind,
  id: row.id,
  revision: row.revision,
  updatedAt: row.updated_at.getTime(),
  data: dataOf(row),
});

export async function findRows(
  db: Db,
  ownerId: string,
  ids: string[],
): Promise<Map<string, RecordRow>> {
  const rows = await db
    .selectFrom('records')
    .selectAll()
    .where('owner_id', '=', ownerId)
    .where('id', '=', anyOf(ids))
    .orderBy('revision')
    .execute();
  return new Map(rows.map(row => [row.id, row]));
}

export async function saveRows(trx: Db, rows: RecordRow[]): Promise<void> {
  await sql`
    insert into records
    select * from json_populate_recordset(null::records, ${JSON.stringify(rows)})
    on conflict (owner_id, id) do update set
      revision = excluded.revision,
      created_revision = excluded.created_revision,
      updated_at = excluded.updated_at,
      data = excluded.data,
      chip_id = excluded.chip_id,
      detection_count = excluded.detection_count,
      receipts = excluded.receipts
  `.execute(trx);
}
