import proxyAddress from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { ServerOptions } from 'socket.io';
import { HttpError } from './httpError';

/** Thousands of phones can share a carrier's IP address, and they all open the app at 09:00. */
export const DEFAULT_REQUESTS_PER_MINUTE = 600_000;

const MAX_ADDRESS_COUNT = 10_000;

/**
 * Returns a function that counts a request of an IP address, or IPv6 /64 network, to this server.
 * It returns null within the limit, and otherwise the seconds until the count is reset.
 */
function createRequestCounter(requestsPerMinute: number): (ip?: string) => number | null {
  // The counter of @fastify/rate-limit is asynchronous, which adds a tenth to a request for quotes.
  const counters = new LRUCache<string, { requestCount: number }>({
    max: MAX_ADDRESS_COUNT,
    ttl: MINUTE_MS,
    ttlResolution: 0,
    memoMethod: () => ({ requestCount: 0 }),
  });
  // Parsing an IPv6 address would add another tenth.
  const addressesByIp = new LRUCache<string, string>({
    max: MAX_ADDRESS_COUNT,
    memoMethod: (ip) => normalizeIP(ip),
  });

  // A connection that its client has reset has no address.
  return (ip = '') => {
    const address = addressesByIp.memo(ip);
    if (++counters.memo(address).requestCount <= requestsPerMinute) return null;
    return Math.ceil(counters.getRemainingTTL(address) / 1000);
  };
}

/** Returns an `onRequest` hook. A route with `config: { rateLimit: false }` is exempt. */
export function createRateLimitHook(requestsPerMinute: number) {
  const countRequest = createRequestCounter(requestsPerMinute);

  return (request: FastifyRequest, reply: FastifyReply, done: HookHandlerDoneFunction): void => {
    if (request.routeOptions.config.rateLimit === false) return done();

    const retryAfterSeconds = countRequest(request.ip);
    if (retryAfterSeconds === null) return done();

    reply.header('retry-after', retryAfterSeconds);
    const message = `An IP address can send ${requestsPerMinute} such requests a minute.`;
    done(new HttpError(429, 'rate_limited', message));
  };
}

/** Returns the `allowRequest` option of socket.io, whose handshakes do not pass through Fastify. */
export function createHandshakeRateLimit(
  socketsPerMinute: number,
  trustedProxies: string[] = [],
): ServerOptions['allowRequest'] {
  const countRequest = createRequestCounter(socketsPerMinute);
  const isTrustedProxy = proxyAddress.compile(trustedProxies);

  return (request, respond) => {
    if (countRequest(proxyAddress(request, isTrustedProxy)) === null) respond(null, true);
    else respond(`An IP address can open ${socketsPerMinute} sockets a minute.`, false);
  };
}
