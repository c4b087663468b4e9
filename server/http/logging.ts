import type {FastifyLoggerOptions} from 'fastify';

export type LogStream = FastifyLoggerOptions['stream'];

/** JSON lines of named fields only: headers, bodies and an error's details may hold secrets. */
export const loggerOptions = (
  level: string,
  stream: LogStream,
): FastifyLoggerOptions => ({
  level,
  stream,
  serializers: {
    req: ({method, url, ip}) => ({
      method,
      url: url.split('?')[0],
      remoteAddress: ip,
    }),
    err: ({name, message, code, stack = ''}) => ({
      type: name,
      message,
      code,
      stack,
    }),
  },
});
