import type {FastifyBaseLogger} from 'fastify';
import {Kysely, PostgresDialect, sql} from 'kysely';
import type {RawBuilder} from 'kysely';
import {DatabaseError, Pool, TypeOverrides, types} from 'pg';
import type {Tables} from './schema';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 10_000;
const ABANDONED_TRANSACTION_MS = 60_000;

export function openDatabase(
  url: string,
  log: Pick<FastifyBaseLogger, 'warn'>,
): Db {
  // pg gives a bigint as text. Ours are revisions, which a number holds exactly.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    types: parsers,
    application_name: 'lapbeam',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS,
    // Notices a database that vanishes without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  });
  // An unheard error event ends the process. The pool hears idle connections only.
  pool.on('error', err => log.warn({err}, 'lost an idle database connection'));
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely({dialect: new PostgresDialect({pool})});
}

// Expiry goes by the database's clock, the one clock that all instances share.
export const NOW = sql<Date>`now()`;

export const minutesFromNow = (minutes: number): RawBuilder<Date> =>
  sql`now() + make_interval(mins => ${minutes})`;

// SQLSTATE: connection, rolled back, out of resources, stopped by an operator, system error,
// a standby after a fail-over, and an owner who was deleted in mid-request.
const PASSING_STATES = /^(08|40|53|57|58|25006|23503)/;
// pg gives these failures no code.
const LOST_CONNECTION =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect/;
const SOCKET_CODES = /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN|NOENT)/;

/** Whether the database failed rather than the query, so that a later try may work. */
export function isDatabaseOutage(error: Error & {code?: string}): boolean {
  return error instanceof DatabaseError
    ? error.severity === 'FATAL' || PASSING_STATES.test(error.code ?? '')
    : SOCKET_CODES.test(error.code ?? '') ||
        LOST_CONNECTION.test(error.message);
}

export function reasonOf(error: unknown): string {
  // A host name with several addresses fails once for each, with no message of its own.
  const first: unknown =
    error instanceof AggregateError ? error.errors[0] : error;
  return String(first).replace(/^error: /i, '');
}
