import type {Migration} from 'kysely';
import {accounts} from './0001_accounts';
import {sync} from './0002_sync';
import {shares} from './0003_shares';

/** Run in the order of their names. One that has been released is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_sync': sync,
  '0003_shares': shares,
};
