import type {CreateRateLimitOptions} from '@fastify/rate-limit';
import type {FastifyInstance} from 'fastify';
import {ApiError} from '../../domain/api';
import {formatCount} from '../../domain/format/count';

/**
 * Flood guards, in requests a minute, which each instance counts for itself. A club shares one
 * network address, and an open app makes six. What guards accounts is in `auth/quotas.ts`.
 */
export const RATE_LIMITS = {
  network: {max: 20_000},
  /** By network too. Most of these routes hash a password or send a mail. */
  anonymous: {max: 1_200},
  user: {max: 6_000, keyGenerator: request => request.userId},
} satisfies Record<string, CreateRateLimitOptions>;

export function limitRate(
  app: FastifyInstance,
  name: keyof typeof RATE_LIMITS,
): void {
  const count = app.createRateLimit({...RATE_LIMITS[name], timeWindow: 60_000});
  app.addHook('onRequest', async (request, reply) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      reply.header('retry-after', usage.ttlInSeconds);
      throw new ApiError(
        'tooMany',
        `The limit is ${formatCount(usage.max)} requests a minute. Try again in a minute.`,
      );
    }
  });
}
