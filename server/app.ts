import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import fastify from 'fastify';
import type {FastifyInstance} from 'fastify';
import {API_LIMITS, ApiError} from '../domain/api';
import {openDatabase} from './db/database';
import {migrate} from './db/migrate';
import {sweeper} from './db/sweep';
import {hangUpWhenClosing} from './http/draining';
import {sendError} from './http/errors';
import type {LogStream} from './http/logging';
import {loggerOptions} from './http/logging';
import {SECURITY_HEADERS} from './http/securityHeaders';
import {createMailer} from './mail/mailer';
import {apiRoutes} from './routes';
import type {Settings} from './settings';

const SLOWEST_UPLOAD_MS = 5 * 60_000;

/** One instance. `listen` migrates the database first; `close` lets requests finish. */
export function createApp(
  settings: Settings,
  logStream?: LogStream,
): FastifyInstance {
  const app = fastify({
    logger: loggerOptions(settings.LOG_LEVEL, logStream),
    trustProxy: settings.TRUST_PROXY || false,
    bodyLimit: API_LIMITS.requestBytes,
    requestTimeout: SLOWEST_UPLOAD_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
    // A migration, or the wait for another instance's, takes as long as it takes.
    pluginTimeout: 0,
  });
  const db = openDatabase(settings.DATABASE_URL, app.log);
  const context = {db, settings, mailer: createMailer(settings)};

  app.addHook('onClose', () => db.destroy());
  hangUpWhenClosing(app);
  // A form on another site can post plain text, but not JSON.
  app.removeContentTypeParser('text/plain');
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('notFound', 'There is nothing at that address.');
  });

  app.register(() => migrate(db));
  app.register(helmet, SECURITY_HEADERS);
  app.register(compress);
  app.register(rateLimit, {global: false});
  app.register(sweeper, context);
  app.register(apiRoutes, context);
  return app;
}
