import {sql} from 'kysely';
import type {Db} from '../../server/db/database';

export type Dump = Record<string, object[]>;

/** Every row of the server's, table by table in the order they were made. */
export async function dumpTables(db: Db): Promise<Dump> {
  const {rows: tables} = await sql<{name: string}>`
    select relname as name from pg_stat_user_tables
    where relname not like 'kysely%' order by relid
  `.execute(db);
  const dump: Dump = {};
  for (const {name} of tables) {
    const {rows} = await sql<{row: object}>`
      select to_json(each) as row from ${sql.table(name)} each
    `.execute(db);
    dump[name] = rows.map(({row}) => row);
  }
  return dump;
}

/** Leaves those tables with exactly these rows, as a restore from backup does. */
export async function loadTables(db: Db, dump: Dump) {
  for (const [name, rows] of Object.entries(dump)) {
    const table = sql.table(name);
    await sql`delete from ${table}`.execute(db);
    await sql`
      insert into ${table}
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})
    `.execute(db);
  }
}
