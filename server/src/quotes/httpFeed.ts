import { ingestResultSchema, MAX_TICKS_PER_REQUEST } from '@hongpan/core/quotes/tickSchemas';
import { timingSafeEqual } from 'node:crypto';
import { z } from 'zod';
import { findBearerToken } from '../auth/bearerToken';
import { hashSecret } from '../auth/hashes';
import { HttpError } from '../http/httpError';
import type { MarketFeed } from './marketFeed';

const MAX_BODY_BYTES = 2 * 1024 * 1024;

// Each tick is validated on its own later, so that a bad one does not fail the request.
const feedBodySchema = z.object({
  ticks: z
    .array(z.unknown())
    .max(MAX_TICKS_PER_REQUEST, `must list at most ${MAX_TICKS_PER_REQUEST} ticks`),
});

/** Compares digests, which have one length, so the duration reveals nothing of `feedToken`. */
function isFeedToken(token: string, feedToken: string): boolean {
  return timingSafeEqual(Buffer.from(hashSecret(token)), Buffer.from(hashSecret(feedToken)));
}

/** The production feed: ticks posted to /feed/quotes. Without `feedToken`, the route is absent. */
export function createHttpFeed(feedToken: string | undefined): MarketFeed {
  return {
    origin: 'real',
    start(sendTicks, { http }) {
      if (!feedToken) return;
      http.post(
        '/feed/quotes',
        {
          schema: { body: feedBodySchema, response: { 200: ingestResultSchema } },
          bodyLimit: MAX_BODY_BYTES,
          config: { rateLimit: false },
          // This hook runs before the body is read.
          onRequest(request, _reply, done) {
            if (!isFeedToken(findBearerToken(request) ?? '', feedToken)) {
              throw new HttpError(401, 'unauthorized', 'The bearer token must be FEED_TOKEN.');
            }
            done();
          },
        },
        ({ body }) => sendTicks(body.ticks),
      );
    },
  };
}
