import type {Generated} from 'kysely';
import type {SharesTable} from '../shares/tables';
import type {SyncTables} from '../sync/tables';

export interface UsersTable {
  id: Generated<string>;
  email: string;
  display_name: string;
  password_hash: string;
  created_at: Generated<Date>;
}

interface SessionsTable {
  id: Generated<string>;
  user_id: string;
  family_hash: string;
  token_hash: string;
  previous_hash: string | null;
  expires_at: Date;
}

export interface CodesTable {
  email: string;
  purpose: 'signUp' | 'reset';
  code_hash: string;
  /** Of the client that requested the code. */
  ip_hash: string;
  tries: number;
  /** The account that a sign-up will make. Null for a reset, like `password_hash`. */
  display_name: string | null;
  password_hash: string | null;
  expires_at: Date;
}

interface AttemptsTable {
  key: string;
  count: number;
  expires_at: Date;
}

export interface Tables extends SyncTables {
  attempts: AttemptsTable;
  codes: CodesTable;
  sessions: SessionsTable;
  shares: SharesTable;
  users: UsersTable;
}
