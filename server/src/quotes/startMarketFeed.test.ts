import { expect, test } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';

test('refuses a batch while 200,000 ticks wait to be stored', async () => {
  let sendTicks;
  const feed = { origin: 'real', start: (sink) => void (sendTicks = sink) };
  await startQuoteServer({ marketFeeds: [feed] });
  const tick = { symbol: '9999', last: 1, ts: '2026-09-11T02:00:00Z' };
  void sendTicks(Array(200_000).fill(tick));

  const result = sendTicks([tick]);

  await expect(result).rejects.toMatchObject({ statusCode: 429, code: 'feed_backlog' });
});
