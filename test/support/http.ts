import {createTestNetwork} from './standIns';

/** The Network port, to a real server. `online.set(false)` cuts it off. */
export const networkTo = (url: string) =>
  createTestNetwork((path, init) => fetch(url + path, init));

/** A plain HTTP client, which shows an answer as it came. */
export const callTo =
  (url: string, accessToken?: string) =>
  async (
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ) => {
    const response = await fetch(url + path, {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && {'content-type': 'application/json'}),
        ...(accessToken && {authorization: `Bearer ${accessToken}`}),
        ...headers,
      },
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  };
