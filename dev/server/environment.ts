import {existsSync, readFileSync} from 'node:fs';
import {userInfo} from 'node:os';
import {parseEnv} from 'node:util';

const ENV_FILE = '.env';

/** The settings of development and tests: the shell's, then those of `.env`. */
export const environment: Record<string, string | undefined> = {
  ...(existsSync(ENV_FILE) && parseEnv(readFileSync(ENV_FILE, 'utf8'))),
  ...process.env,
};

// Homebrew and Postgres.app make a role named after the user, with no password.
const localRole = encodeURIComponent(environment.PGUSER ?? userInfo().username);

export const databaseUrl =
  environment.DATABASE_URL ||
  `postgres://${localRole}@127.0.0.1:5432/lapbeam_dev`;
