import type {Migration} from 'kysely';
import {accounts} from './0001_accounts';
import {sync} from './0002_sync';

/** Run in the order of their names. One that has been released is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_sync': sync,
};
