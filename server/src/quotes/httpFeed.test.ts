import { expect, test } from 'vitest';
import { fetchQuote, startQuoteServer } from '../../test/quoteServer';
import { startTestServer } from '../../test/testServer';
import { createHttpFeed } from './httpFeed';

test('has no route without a feed token', async () => {
  const server = await startTestServer({ marketFeeds: [createHttpFeed(undefined)] });

  const { status } = await server.postTicks();

  expect(status).toBe(404);
});

test.each([undefined, 'wrong-token'])('answers 401 to the token %s', async (token) => {
  const server = await startTestServer();

  const { status } = await server.sendRequest('POST', '/feed/quotes', {
    body: { ticks: [] },
    token,
  });

  expect(status).toBe(401);
});

test('keeps the quote when later ticks have no positive price', async () => {
  const server = await startQuoteServer();

  await server.postTicks(...[168, '-', 0, -1, null].map((last) => ({ symbol: '2330', last })));

  expect(await fetchQuote(server, '2330')).toMatchObject({ last: 168, low: 168 });
});

test('accepts a tick whose optional fields are null', async () => {
  const server = await startQuoteServer();

  await server.postTicks({ symbol: '2330', last: 168, reference_price: null, delayed: null });

  expect(await fetchQuote(server, '2330')).toMatchObject({ last: 168, delayed: false });
});

test('reports the index and field of each bad tick, and takes the rest', async () => {
  const server = await startQuoteServer();

  const { body } = await server.postTicks(
    { symbol: '2330', last: '-' },
    { symbol: '2330', last: 101 },
    { symbol: '9999', last: 101 },
    { symbol: '2330', last: 101, volume: 1e30 },
    { symbol: '2330', last: 101, ts: '0000-01-01T00:00:00Z' },
  );

  expect(body).toEqual({
    accepted_count: 1,
    stale_count: 0,
    rejected: [
      { index: 0, message: 'last: must be a number from 1e-12 to 1e12' },
      { index: 2, message: 'symbol: no instrument has symbol 9999' },
      { index: 3, message: expect.stringMatching(/^volume: /) },
      { index: 4, message: expect.stringMatching(/^ts: /) },
    ],
  });
});

test.each([
  [5000, 200],
  [5001, 400],
])('answers a batch of %i ticks with %i', async (tickCount, expectedStatus) => {
  const server = await startQuoteServer();

  const { status } = await server.postTicks(
    ...Array(tickCount).fill({ symbol: '2330', last: 101 }),
  );

  expect(status).toBe(expectedStatus);
});
