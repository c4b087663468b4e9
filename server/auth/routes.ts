import cookie from '@fastify/cookie';
import type {FastifyReply} from 'fastify';
import type {SessionReply} from '../../domain/api';
import {
  confirmResetSchema,
  refreshSchema,
  resetSchema,
  sessionEnded,
  signInSchema,
  signUpSchema,
  verifySchema,
} from '../../domain/api';
import type {Routes} from '../context';
import {parse} from '../http/parse';
import {bearerOf} from './authenticate';
import {confirmReset, requestReset} from './reset';
import {
  clearCookie,
  cookieToken,
  wantsCookie,
  withCookie,
} from './sessionCookie';
import type {Session} from './sessions';
import {endSession, refreshSession} from './sessions';
import {signIn} from './signIn';
import {signUp, verifySignUp} from './signUp';

const MAIL_SENT = {message: 'We have sent an e-mail to that address.'};

const deliver = (reply: FastifyReply, session: Session): SessionReply =>
  wantsCookie(reply.request) ? withCookie(reply, session) : session;

export const authRoutes: Routes = async (app, context) => {
  const {db, settings} = context;
  await app.register(cookie);

  app.post('/auth/signup', async ({body, ip}, reply) => {
    await signUp(context, parse(signUpSchema, body), ip);
    return reply.code(202).send(MAIL_SENT);
  });

  app.post('/auth/verify', async ({body, ip}, reply) =>
    deliver(reply, await verifySignUp(context, parse(verifySchema, body), ip)),
  );

  app.post('/auth/signin', async ({body, ip}, reply) =>
    deliver(reply, await signIn(context, parse(signInSchema, body), ip)),
  );

  app.post('/auth/reset', async ({body, ip}, reply) => {
    await requestReset(context, parse(resetSchema, body), ip);
    return reply.code(202).send(MAIL_SENT);
  });

  app.post('/auth/reset/confirm', async ({body}, reply) =>
    deliver(
      reply,
      await confirmReset(context, parse(confirmResetSchema, body)),
    ),
  );

  // A token goes back the way that it came, whatever the caller asks for.
  app.post('/auth/refresh', async (request, reply) => {
    const {refreshToken} = parse(refreshSchema, request.body);
    return refreshToken
      ? refreshSession(context, refreshToken)
      : withCookie(
          reply,
          await refreshSession(context, cookieToken(request) ?? ''),
        );
  });

  // Either token will do: the access token may have expired, and a plain client may send no other.
  app.post('/auth/signout', async (request, reply) => {
    const {refreshToken = cookieToken(request)} = parse(
      refreshSchema,
      request.body,
    );
    const bearer = await bearerOf(request, settings.TOKEN_SECRET);
    if (refreshToken) {
      await endSession(db, refreshToken);
    } else if (bearer) {
      await db
        .deleteFrom('sessions')
        .where('id', '=', bearer.sessionId)
        .execute();
    } else {
      throw sessionEnded();
    }
    clearCookie(reply);
    return reply.code(204).send();
  });
};
