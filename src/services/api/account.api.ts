import type {
  ChangePasswordBody,
  DeleteAccountBody,
  ProfileBody,
  User,
} from '../../../domain/api';
import type {ApiClient} from './client';

export interface AccountApi {
  rename(body: ProfileBody): Promise<User>;
  changePassword(body: ChangePasswordBody): Promise<void>;
  /** As JSON text, which is never parsed here: it may hold ten seasons. */
  exportData(): Promise<string>;
  remove(body: DeleteAccountBody): Promise<void>;
}

const EXPORT_TIMEOUT_MS = 10 * 60_000;

export const accountApi = (client: ApiClient): AccountApi => ({
  rename: body => client.request('PATCH', '/me', {body}),
  changePassword: body => client.request('POST', '/me/password', {body}),
  exportData: () =>
    client.requestText('GET', '/me/export', {timeoutMs: EXPORT_TIMEOUT_MS}),
  remove: body => client.request('DELETE', '/me', {body}),
});
