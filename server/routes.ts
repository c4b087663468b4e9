import {sql} from 'kysely';
import {API_LIMITS} from '../domain/api';
import {accountRoutes} from './account/routes';
import {requireSession} from './auth/authenticate';
import {authRoutes} from './auth/routes';
import type {Routes} from './context';
import {limitRate} from './http/rateLimits';
import {createSizeGuard} from './http/sizeGuard';
import {shareRoutes} from './shares/routes';
import {supportRoutes} from './support/routes';
import {syncRoutes} from './sync/routes';

const ANONYMOUS: Routes[] = [authRoutes, supportRoutes];
const SIGNED_IN: Routes[] = [accountRoutes, shareRoutes, syncRoutes];

export const apiRoutes: Routes = async (api, context) => {
  limitRate(api, 'network');
  api.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  api.addHook('preValidation', async ({body}) => createSizeGuard()(body));

  api.get('/health', {logLevel: 'warn'}, async () => {
    await sql`select 1`.execute(context.db);
    return {status: 'ok'};
  });

  api.register(async app => {
    limitRate(app, 'anonymous');
    app.addHook('onRoute', route => {
      route.bodyLimit = API_LIMITS.anonymousRequestBytes;
    });
    ANONYMOUS.forEach(routes => app.register(routes, context));
  });

  api.register(async app => {
    requireSession(app, context);
    limitRate(app, 'user');
    SIGNED_IN.forEach(routes => app.register(routes, context));
  });
};
