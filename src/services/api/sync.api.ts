import type {
  BatchRun,
  PullReply,
  PushBody,
  PushReply,
} from '../../../domain/api';
import {compactPush} from '../../../domain/api';
import type {ApiClient} from './client';

export interface SyncApi {
  push(body: PushBody): Promise<PushReply>;
  pull(since: string | null): Promise<PullReply>;
  sendBatches(workoutId: string, run: BatchRun): Promise<void>;
  fetchBatches(workoutId: string, from: number): Promise<BatchRun>;
}

/** Time for a full page at 5 kB a second, as at the far end of a ski slope. */
const TIMEOUT_MS = 120_000;

export function syncApi(client: ApiClient, signal?: AbortSignal): SyncApi {
  const exchangeOptions = {signal, timeoutMs: TIMEOUT_MS};
  return {
    push: body =>
      client.request('POST', '/sync/push', {
        ...exchangeOptions,
        body: compactPush(body),
      }),
    pull: since =>
      client.request(
        'GET',
        `/sync/pull?since=${encodeURIComponent(since ?? '')}`,
        exchangeOptions,
      ),
    sendBatches: (workoutId, body) =>
      client.request('PUT', `/sync/batches/${workoutId}`, {
        ...exchangeOptions,
        body,
      }),
    fetchBatches: (workoutId, from) =>
      client.request(
        'GET',
        `/sync/batches/${workoutId}?from=${from}`,
        exchangeOptions,
      ),
  };
}
