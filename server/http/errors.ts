import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ErrorBody} from '../../domain/api';
import {ApiError, ERROR_STATUS, isServerErrorCode} from '../../domain/api';
import {isDatabaseOutage} from '../db/database';
import {unreadable} from './parse';

const KB = 1024;
const MB = KB * KB;

const formatSize = (bytes: number): string =>
  bytes < MB ? `${bytes / KB} kB` : `${bytes / MB} MB`;

function describe(error: FastifyError, request: FastifyRequest): ErrorBody {
  if (error instanceof ApiError && isServerErrorCode(error.code)) {
    return {code: error.code, message: error.message, field: error.field};
  }
  if (error.statusCode === ERROR_STATUS.tooLarge) {
    return {
      code: 'tooLarge',
      message: `That is too much to send at once. The limit is ${formatSize(request.routeOptions.bodyLimit)}.`,
    };
  }
  if (error.statusCode && error.statusCode < ERROR_STATUS.internal) {
    return {code: 'invalid', message: unreadable().message};
  }
  return isDatabaseOutage(error)
    ? {
        code: 'unavailable',
        message:
          'Lapbeam’s server is unavailable just now. Try again in a minute.',
      }
    : {
        code: 'internal',
        message: 'Something went wrong on our side. Try again in a minute.',
      };
}

/** Gives every failure the one shape, and keeps its cause in the log. */
export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describe(error, request);
  const status = ERROR_STATUS[body.code];
  if (status >= ERROR_STATUS.internal) {
    request.log.error({err: error.cause ?? error}, 'request failed');
  }
  reply.code(status).type('application/json').send(body);
}
