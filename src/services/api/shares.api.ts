import type {
  AnsweredShare,
  InboxReply,
  ShareAnswer,
  ShareBody,
} from '../../../domain/api';
import type {ApiClient} from './client';

export interface SharesApi {
  send(body: ShareBody): Promise<{message: string}>;
  listPending(): Promise<InboxReply>;
  answer(id: string, state: ShareAnswer): Promise<AnsweredShare>;
}

/** The largest workout, from the side of a track. */
const SEND_TIMEOUT_MS = 3 * 60_000;

export const sharesApi = (client: ApiClient): SharesApi => ({
  send: body =>
    client.request('POST', '/shares', {body, timeoutMs: SEND_TIMEOUT_MS}),
  listPending: () => client.request('GET', '/shares?state=pending'),
  answer: (id, state) =>
    client.request('PATCH', `/shares/${id}`, {body: {state}}),
});
