import { tickSchema } from '@hongpan/core/quotes/tickSchemas';
import { HttpError } from '@hongpan/server/http/httpError';
import type { ServerContext } from '@hongpan/server/serverContext';
import { z } from 'zod';
import { saveClockTime } from './clock/clockStorage';
import type { DevClock } from './clock/devClock';
import type { FakeFeed } from './feed/fakeFeed';

const MAX_ADVANCE_MINUTES = 2 * 366 * 24 * 60;

const feedBodySchema = z.object({ paused: z.boolean() });
const priceBodySchema = tickSchema.pick({ symbol: true, last: true });
const clockBodySchema = z.union(
  [
    z.strictObject({ minutes: z.int().positive().max(MAX_ADVANCE_MINUTES) }),
    z.strictObject({ next_trading_day: z.literal(true) }),
  ],
  'must be { minutes } or { next_trading_day: true }',
);

/** The routes with which tests and the app's dev menu control the fake feed and the dev clock. */
export function registerControlRoutes(
  context: ServerContext,
  clock: DevClock,
  feed: FakeFeed,
): void {
  const { http, marketStatus, quotes } = context;

  function getStatus() {
    return {
      time: new Date(clock.getTime()).toISOString(),
      is_sample: marketStatus.dataState.origin === 'sample',
      paused: feed.isPaused,
    };
  }

  function requireSampleData(): void {
    if (getStatus().is_sample) return;
    const message = 'The database holds real data, so the fake feed and the dev clock are off.';
    throw new HttpError(400, 'real_data', message);
  }

  http.get('/dev/status', getStatus);

  http.post('/dev/feed', { schema: { body: feedBodySchema } }, async ({ body }) => {
    requireSampleData();
    await feed.setPaused(body.paused);
    return getStatus();
  });

  http.post('/dev/price', { schema: { body: priceBodySchema } }, async ({ body }) => {
    requireSampleData();
    await feed.setPrice(body.symbol, body.last);
    return quotes.findQuote(body.symbol);
  });

  http.post('/dev/clock', { schema: { body: clockBodySchema } }, async ({ body }) => {
    requireSampleData();
    if ('minutes' in body) clock.advanceByMinutes(body.minutes);
    else clock.advanceToNextTradingDay();
    await saveClockTime(context);
    await feed.sendBatch();
    return getStatus();
  });
}
