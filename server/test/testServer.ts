import { createAccountDependencies } from '@hongpan/dev/server/accounts/accountDependencies';
import { startLocalMailServer } from '@hongpan/dev/server/accounts/localMailServer';
import { onTestFinished } from 'vitest';
import { createSocketNotifier } from '../src/alerts/delivery/notifier';
import { createServer } from '../src/createServer';
import { createHttpFeed } from '../src/quotes/httpFeed';
import { createTestDatabase } from './testDatabase';

/** A Friday, during Taiwan's trading session. */
const DEFAULT_TIME = '2026-09-11T10:00:00+08:00';

export const FEED_TOKEN = 'test-feed-token';

export function createManualClock(timestamp = DEFAULT_TIME) {
  let time = Date.parse(timestamp);
  return {
    getTime: () => time,
    setTime(newTimestamp) {
      time = Date.parse(newTimestamp);
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}

/**
 * Starts a server on a new database, and stops it when the current test finishes.
 * `overrides` replace dependencies: pass another server's `databaseUrl` to share its database.
 */
export async function startTestServer({ time = DEFAULT_TIME, beforeListening, ...overrides } = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createTestDatabase()).databaseUrl;
  const mailServer = await startLocalMailServer();
  onTestFinished(() => mailServer.close());
  const context = await createServer({
    databaseUrl,
    clock: createManualClock(time),
    logLevel: 'error',
    marketFeeds: [createHttpFeed(FEED_TOKEN)],
    createNotifier: createSocketNotifier,
    ...createAccountDependencies(mailServer),
    ...overrides,
  });
  onTestFinished(() => context.http.close());
  await beforeListening?.(context);
  const url = await context.http.listen({ host: '127.0.0.1', port: 0 });

  async function sendRequest(method, path, { body, token } = {}) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const response = await context.http.inject({ method, url: path, body, headers });
    return { status: response.statusCode, body: response.body ? response.json() : null };
  }

  /** Posts `ticks` to the feed route. A tick without `ts` gets the server's time. */
  function postTicks(...ticks) {
    const ts = new Date(context.clock.getTime()).toISOString();
    const body = { ticks: ticks.map((tick) => ({ ts, ...tick })) };
    return sendRequest('POST', '/feed/quotes', { body, token: FEED_TOKEN });
  }

  return { ...context, databaseUrl, url, mailServer, sendRequest, postTicks };
}
