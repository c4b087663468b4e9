import type {Migration} from 'kysely';
import {accounts} from './0001_accounts';

/** Run in the order of their names. One that has been released is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_accounts': accounts,
};
