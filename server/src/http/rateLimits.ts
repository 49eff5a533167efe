import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { LRUCache } from 'lru-cache';
import { HttpError } from './httpError';

/** Thousands of phones can share a carrier's IP address, and they all open the app at 09:00. */
export const DEFAULT_REQUESTS_PER_MINUTE = 600_000;

const MAX_ADDRESS_COUNT = 10_000;

/**
 * Returns an `onRequest` hook that counts the requests of each IP address, or IPv6 /64 network, to
 * this server. A route with `config: { rateLimit: false }` is exempt.
 */
export function createRateLimitHook(requestsPerMinute: number) {
  // The plugin's own counter is asynchronous, which adds a tenth to a request for quotes.
  const requestCounts = new LRUCache<string, number>({
    max: MAX_ADDRESS_COUNT,
    ttl: MINUTE_MS,
    ttlResolution: 0,
    noUpdateTTL: true,
  });

  return (request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction): void => {
    if (request.routeOptions.config.rateLimit === false) return done();

    const address = normalizeIP(request.ip);
    const requestCount = (requestCounts.get(address) ?? 0) + 1;
    requestCounts.set(address, requestCount);
    if (requestCount <= requestsPerMinute) return done();

    reply.header('retry-after', Math.ceil(requestCounts.getRemainingTTL(address) / 1000));
    const message = `An IP address can send ${requestsPerMinute} such requests a minute.`;
    done(new HttpError(429, 'rate_limited', message));
  };
}
