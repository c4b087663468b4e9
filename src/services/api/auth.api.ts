import type {
  ConfirmResetBody,
  RefreshBody,
  ResetBody,
  SessionReply,
  SignInBody,
  SignUpBody,
  VerifyBody,
} from '../../../domain/api';
import {COOKIE_SESSION} from '../../../domain/api';
import type {ApiClient} from './client';

export interface AuthApi {
  signUp(body: SignUpBody): Promise<unknown>;
  verify(body: VerifyBody): Promise<SessionReply>;
  signIn(body: SignInBody): Promise<SessionReply>;
  requestReset(body: ResetBody): Promise<unknown>;
  confirmReset(body: ConfirmResetBody): Promise<SessionReply>;
  refresh(body: RefreshBody): Promise<SessionReply>;
  signOut(body: RefreshBody): Promise<void>;
}

export function authApi(
  client: ApiClient,
  {usesCookie}: {usesCookie: boolean},
): AuthApi {
  const headers = usesCookie
    ? {[COOKIE_SESSION.header]: COOKIE_SESSION.value}
    : {};
  const post = <Reply>(path: string, body: unknown): Promise<Reply> =>
    client.request('POST', path, {body, headers});
  return {
    signUp: body => post('/auth/signup', body),
    verify: body => post('/auth/verify', body),
    signIn: body => post('/auth/signin', body),
    requestReset: body => post('/auth/reset', body),
    confirmReset: body => post('/auth/reset/confirm', body),
    refresh: body => post('/auth/refresh', body),
    signOut: body => post('/auth/signout', body),
  };
}
