import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from './httpError';

/** Thousands of phones can share a carrier's IP address, and they all open the app at 09:00. */
export const DEFAULT_REQUESTS_PER_MINUTE = 600_000;

/**
 * Returns an `onRequest` hook that counts each IP address's requests to this server.
 * A route with `config: { rateLimit: false }` is exempt.
 */
export function createRateLimitHook(http: FastifyInstance, requestsPerMinute: number) {
  const countRequest = http.createRateLimit({ max: requestsPerMinute, timeWindow: '1 minute' });

  return async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    if (request.routeOptions.config.rateLimit === false) return;

    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded) return;
    reply.header('retry-after', usage.ttlInSeconds);
    const message = `An IP address can send ${requestsPerMinute} such requests a minute.`;
    throw new HttpError(429, 'rate_limited', message);
  };
}
