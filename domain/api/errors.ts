/** Each code that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  invalid: 400,
  wrongCode: 400,
  unauthorized: 401,
  wrongCredentials: 401,
  unverified: 403,
  wrongPassword: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  tooMany: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ServerErrorCode = keyof typeof ERROR_STATUS;

/** The last three arise on the device, when no answer came. */
export type ErrorCode = ServerErrorCode | 'offline' | 'unreachable' | 'timeout';

/** The body of every answer that is not a success. */
export interface ErrorBody {
  code: ServerErrorCode;
  /** Fit to show to the user. */
  message: string;
  /** The field of the request that is at fault, where there is one. */
  field?: string;
}

export const isServerErrorCode = (code: unknown): code is ServerErrorCode =>
  Object.keys(ERROR_STATUS).some(known => known === code);

/** Thrown by a route, and again by the app's client. Its message is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const hasErrorCode = (error: unknown, code: ErrorCode): boolean =>
  error instanceof ApiError && error.code === code;

export const sessionEnded = (): ApiError =>
  new ApiError('unauthorized', 'You are not signed in. Sign in to carry on.');
