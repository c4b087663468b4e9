import {randomUUID} from 'node:crypto';
import type {APIRequestContext} from '@playwright/test';
import type {CaughtMail} from '../../../dev/mail/caughtMail';
import {codeIn, MAILBOX_PATH} from '../../../dev/mail/caughtMail';

export const newLogin = (displayName = 'Noor Aldany') => ({
  email: `coach-${randomUUID().slice(0, 8)}@example.com`,
  password: 'correct horse battery',
  displayName,
});

/** The server answers only once a mail is caught: call this when the app says that it is sent. */
async function fetchLastMail(request: APIRequestContext, email: string) {
  const mails: CaughtMail[] = await (await request.get(MAILBOX_PATH)).json();
  return mails.find(({to}) => to === email)!;
}

export const mailedCode = async (request: APIRequestContext, email: string) =>
  codeIn(await fetchLastMail(request, email))!;

/** An account of the test's own, ready to sign in with. */
export async function createAccount(
  request: APIRequestContext,
  displayName?: string,
) {
  const login = newLogin(displayName);
  const post = (path: string, data: object) =>
    request.post(path, {data, failOnStatusCode: true});
  await post('/auth/signup', login);
  await post('/auth/verify', {
    ...login,
    code: await mailedCode(request, login.email),
  });
  return login;
}
