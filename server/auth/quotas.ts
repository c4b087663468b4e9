import {sql} from 'kysely';
import {ApiError} from '../../domain/api';
import type {Db} from '../db/database';
import {minutesFromNow} from '../db/database';
import {digest} from './secrets';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

const PERIODS = {
  quarterHour: {minutes: 15, span: 'in 15 minutes', retry: 'in 15 minutes'},
  hour: {minutes: HOUR_MINUTES, span: 'an hour', retry: 'in an hour'},
  day: {minutes: DAY_MINUTES, span: 'a day', retry: 'tomorrow'},
};

/** Counted in the database, so they hold across instances. */
export const QUOTAS = {
  /** By address and network, so that a stranger's guesses do not lock the owner out. */
  passwordsFromNetwork: {
    max: 10,
    per: PERIODS.quarterHour,
    of: 'wrong passwords',
  },
  passwordsForAddress: {max: 50, per: PERIODS.hour, of: 'wrong passwords'},
  codesForAddress: {max: 10, per: PERIODS.day, of: 'codes'},
  codesFromNetwork: {max: 500, per: PERIODS.hour, of: 'codes from one network'},
  messagesFromNetwork: {max: 30, per: PERIODS.hour, of: 'messages'},
  sharesFromUser: {max: 200, per: PERIODS.day, of: 'shares'},
};

/** A quota, and whom it is counted for. */
export type Claim = [quota: keyof typeof QUOTAS, ...subject: string[]];

const keyOf = (claim: Claim): string => digest(JSON.stringify(claim));

/**
 * Increments each claim's counter before the work is done, so concurrent requests cannot exceed
 * `max`. If one claim is rejected, the earlier `claims` are refunded.
 */
export async function spend(db: Db, ...claims: Claim[]): Promise<void> {
  for (const [index, claim] of claims.entries()) {
    const {max, per, of} = QUOTAS[claim[0]];
    const lapsed = sql`attempts.expires_at <= now()`;
    const {count} = await db
      .insertInto('attempts')
      .values({
        key: keyOf(claim),
        count: 1,
        expires_at: minutesFromNow(per.minutes),
      })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${lapsed} then 1 else attempts.count + 1 end`,
          expires_at: sql`case when ${lapsed} then excluded.expires_at else attempts.expires_at end`,
        }),
      )
      .returning('count')
      .executeTakeFirstOrThrow();
    if (count > max) {
      await refund(db, ...claims.slice(0, index));
      throw new ApiError(
        'tooMany',
        `The limit is ${max} ${of} ${per.span}. Try again ${per.retry}.`,
      );
    }
  }
}

/** Takes back an attempt that should not count: a right password, or a mail that never left. */
export async function refund(db: Db, ...claims: Claim[]): Promise<void> {
  for (const claim of claims) {
    await db
      .updateTable('attempts')
      .set({count: sql`greatest(count - 1, 0)`})
      .where('key', '=', keyOf(claim))
      .execute();
  }
}

/** Spends only if the work succeeds. */
export async function spendOn(
  db: Db,
  claims: Claim[],
  work: () => Promise<void>,
): Promise<void> {
  await spend(db, ...claims);
  try {
    await work();
  } catch (error) {
    await refund(db, ...claims);
    throw error;
  }
}
