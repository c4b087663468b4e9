import {hasErrorCode} from '../../../domain/api';
import type {Network} from '../ports';
import type {ExchangeOptions} from './exchange';
import {exchange, unreachable} from './exchange';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface RequestOptions extends ExchangeOptions {
  /** Sent as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Both calls reject with an `ApiError`. */
export interface ApiClient {
  request<Reply = void>(
    method: Method,
    path: string,
    options?: RequestOptions,
  ): Promise<Reply>;
  requestText(
    method: Method,
    path: string,
    options?: RequestOptions,
  ): Promise<string>;
}

/** One account's access token. */
export interface Credentials {
  /** Null until the first renewal, where none is kept between runs. */
  accessToken(): string | null;
  renew(): Promise<string>;
}

/** Without credentials, it can call the routes that need no account. */
export function createApiClient(
  network: Network,
  credentials?: Credentials,
): ApiClient {
  let renewal: Promise<string> | null = null;

  /** However many calls find a token stale, at once or late, it is renewed once. */
  async function tokenOtherThan(
    stale: string | null,
    source: Credentials,
  ): Promise<string> {
    const present = source.accessToken();
    if (present !== null && present !== stale) {
      return present;
    }
    renewal ??= source.renew().finally(() => {
      renewal = null;
    });
    return renewal;
  }

  const requestText: ApiClient['requestText'] = async (
    method,
    path,
    {body, headers, ...exchangeOptions} = {},
  ) => {
    const json = body === undefined ? undefined : JSON.stringify(body);
    const send = (token?: string): Promise<string> =>
      exchange(
        network,
        path,
        {
          method,
          body: json,
          headers: {
            ...headers,
            ...(json && {'content-type': 'application/json'}),
            ...(token && {authorization: `Bearer ${token}`}),
          },
        },
        exchangeOptions,
      );
    if (!credentials) {
      return send();
    }
    const token = await tokenOtherThan(null, credentials);
    try {
      return await send(token);
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        return send(await tokenOtherThan(token, credentials));
      }
      throw error;
    }
  };

  return {
    requestText,
    async request(method, path, options) {
      const text = await requestText(method, path, options);
      try {
        return text ? JSON.parse(text) : undefined;
      } catch {
        throw unreachable();
      }
    },
  };
}
