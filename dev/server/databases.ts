import {randomBytes} from 'node:crypto';
import {Client, DatabaseError, escapeIdentifier} from 'pg';
import {databaseAdvice} from './databaseAdvice';
import {databaseUrl} from './environment';

const NO_SUCH_DATABASE = '3D000';

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function urlOf(name: string, serverUrl: string): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 5_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement about a database, from outside it. */
const runAdminQuery = (
  statement: string,
  serverUrl = databaseUrl,
): Promise<void> => run(urlOf('postgres', serverUrl), statement);

export async function ensureDatabase(url: string): Promise<void> {
  try {
    await run(url, 'select 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await runAdminQuery(`create database ${escapeIdentifier(name)}`, url);
  }
}

/** An empty database beside the development one, for a test or a benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `lapbeam_test_${randomBytes(6).toString('hex')}`;
  await runAdminQuery(`create database ${name}`).catch(error => {
    throw new Error(databaseAdvice(error));
  });
  return {
    name,
    url: urlOf(name, databaseUrl),
    drop: () => runAdminQuery(`drop database if exists ${name} with (force)`),
  };
}
