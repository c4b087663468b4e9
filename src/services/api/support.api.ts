import type {ContactBody} from '../../../domain/api';
import type {ApiClient} from './client';

export interface SupportApi {
  send(body: ContactBody): Promise<void>;
}

export const supportApi = (client: ApiClient): SupportApi => ({
  send: body => client.request('POST', '/support/messages', {body}),
});
