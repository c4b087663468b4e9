import type {FastifyInstance, FastifyRequest} from 'fastify';
import {sessionEnded} from '../../domain/api';
import type {Context} from '../context';
import {NOW} from '../db/database';
import type {Bearer} from './accessTokens';
import {readAccessToken} from './accessTokens';

declare module 'fastify' {
  /** From the access token, on the routes that need one. */
  interface FastifyRequest extends Bearer {}
}

export const bearerOf = (
  request: FastifyRequest,
  secret: string,
): Promise<Bearer | null> =>
  readAccessToken(
    secret,
    request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '',
  );

/** Guards every route of `app`, before any body is read. A token dies with its session. */
export function requireSession(
  app: FastifyInstance,
  {db, settings}: Context,
): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async request => {
    const bearer = await bearerOf(request, settings.TOKEN_SECRET);
    const session =
      bearer &&
      (await db
        .selectFrom('sessions')
        .select(['id', 'user_id'])
        .where('id', '=', bearer.sessionId)
        .where('user_id', '=', bearer.userId)
        .where('expires_at', '>', NOW)
        .executeTakeFirst());
    if (!session) {
      throw sessionEnded();
    }
    request.userId = session.user_id;
    request.sessionId = session.id;
  });
}
