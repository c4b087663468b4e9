import type {ErrorBody} from '../../../domain/api';
import {ApiError, isServerErrorCode} from '../../../domain/api';
import type {Network} from '../ports';

export interface ExchangeOptions {
  /** For the whole exchange, the answer's body included. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

const DEFAULT_TIMEOUT_MS = 30_000;

export const unreachable = (): ApiError =>
  new ApiError(
    'unreachable',
    'Lapbeam’s server cannot be reached. Check your connection and try again.',
  );

function toError(text: string): ApiError {
  try {
    const {code, message, field}: Partial<ErrorBody> = JSON.parse(text);
    if (isServerErrorCode(code) && message) {
      return new ApiError(code, message, field);
    }
  } catch {}
  // A proxy or a Wi-Fi login page answered. Whatever its status, our server refused nothing.
  return unreachable();
}

/** One request, and the text of its successful answer. Every failure is an `ApiError`. */
export function exchange(
  network: Network,
  path: string,
  init: RequestInit,
  {timeoutMs = DEFAULT_TIMEOUT_MS, signal}: ExchangeOptions,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const giveUp = (): void => {
      reject(
        new ApiError(
          'timeout',
          'The server took too long to answer. Try again.',
        ),
      );
      controller.abort();
    };
    if (signal?.aborted) {
      return giveUp();
    }
    const timer = setTimeout(giveUp, timeoutMs);
    signal?.addEventListener('abort', giveUp);
    network
      .request(path, {...init, signal: controller.signal})
      .then(async response => {
        const text = await response.text();
        return response.ok ? resolve(text) : reject(toError(text));
      })
      .catch(() =>
        reject(
          network.online.get()
            ? unreachable()
            : new ApiError(
                'offline',
                'You are offline. Connect and try again.',
              ),
        ),
      )
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', giveUp);
      });
  });
}
