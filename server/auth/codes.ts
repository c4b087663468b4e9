import {randomInt} from 'node:crypto';
import {normalizeIP} from '@fastify/rate-limit';
import {sql} from 'kysely';
import {API_LIMITS, ApiError} from '../../domain/api';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {minutesFromNow, NOW} from '../db/database';
import type {CodesTable} from '../db/schema';
import type {MailContent} from '../mail/mailer';
import type {Claim} from './quotas';
import {spendOn} from './quotas';
import {keyedDigest} from './secrets';

type Attempt = Omit<
  CodesTable,
  'code_hash' | 'ip_hash' | 'tries' | 'expires_at'
>;

const {codeDigits, codeMinutes, codeTries} = API_LIMITS;

export const wrongCode = (): ApiError =>
  new ApiError(
    'wrongCode',
    'That code is wrong or has expired. Check the latest e-mail, or ask for a new code.',
    'code',
  );

export const hashIp = (secret: string, ip: string): string =>
  keyedDigest(secret, 'ip', ip);

/** Mails a new code, which replaces the address's earlier attempt at the same purpose. */
export function sendCode(
  {db, mailer, settings}: Context,
  attempt: Attempt,
  ip: string,
  write: (code: string) => MailContent,
): Promise<void> {
  const {email, purpose} = attempt;
  const code = String(randomInt(10 ** codeDigits)).padStart(codeDigits, '0');
  const row = {
    ...attempt,
    code_hash: keyedDigest(settings.TOKEN_SECRET, purpose, email, code),
    ip_hash: hashIp(settings.TOKEN_SECRET, ip),
    tries: 0,
    expires_at: minutesFromNow(codeMinutes),
  };
  const claims: Claim[] = [
    ['codesForAddress', purpose, email],
    ['codesFromNetwork', normalizeIP(ip)],
  ];
  return spendOn(db, claims, async () => {
    // Mail first: a failure is not counted, so it must not bring fresh tries either.
    await mailer.send(email, write(code));
    await db
      .insertInto('codes')
      .values(row)
      .onConflict(conflict =>
        conflict.columns(['email', 'purpose']).doUpdateSet(row),
      )
      .execute();
  });
}

/** Uses up a right code in one transaction with `work`, so that a failure leaves it good. */
export async function redeemCode<T>(
  {db, settings}: Context,
  {email, purpose, code}: Pick<Attempt, 'email' | 'purpose'> & {code: string},
  work: (trx: Db, attempt: CodesTable) => Promise<T>,
): Promise<T> {
  const codeHash = keyedDigest(settings.TOKEN_SECRET, purpose, email, code);
  const tried = await db
    .updateTable('codes')
    .set({tries: sql`tries + 1`})
    .where(row => row.and({email, purpose}))
    .where('tries', '<', codeTries)
    .where('expires_at', '>', NOW)
    .returning('code_hash')
    .executeTakeFirst();
  if (tried?.code_hash !== codeHash) {
    throw wrongCode();
  }
  return db.transaction().execute(async trx => {
    const attempt = await trx
      .deleteFrom('codes')
      .where(row => row.and({email, purpose, code_hash: codeHash}))
      .returningAll()
      .executeTakeFirst();
    if (!attempt) {
      throw wrongCode();
    }
    return work(trx, attempt);
  });
}
