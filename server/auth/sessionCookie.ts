import type {CookieSerializeOptions} from '@fastify/cookie';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {SessionReply} from '../../domain/api';
import {COOKIE_SESSION} from '../../domain/api';
import type {Session} from './sessions';
import {SESSION_MINUTES} from './sessions';

const NAME = 'lapbeam_refresh';

const optionsFor = ({
  protocol,
  headers,
}: FastifyRequest): CookieSerializeOptions => ({
  httpOnly: true,
  sameSite: 'strict',
  path: '/auth',
  // The origin tells of HTTPS even behind a proxy that does not.
  secure: protocol === 'https' || !!headers.origin?.startsWith('https:'),
});

export const wantsCookie = (request: FastifyRequest): boolean =>
  request.headers[COOKIE_SESSION.header] === COOKIE_SESSION.value;

export const cookieToken = (request: FastifyRequest): string | undefined =>
  request.cookies[NAME];

/** Moves the refresh token out of the body, where a script could read it. */
export function withCookie(
  reply: FastifyReply,
  {refreshToken, ...rest}: Session,
): SessionReply {
  reply.setCookie(NAME, refreshToken, {
    ...optionsFor(reply.request),
    maxAge: SESSION_MINUTES * 60,
  });
  return rest;
}

export function clearCookie(reply: FastifyReply): void {
  reply.clearCookie(NAME, optionsFor(reply.request));
}
