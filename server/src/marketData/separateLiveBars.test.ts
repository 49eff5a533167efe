import { expect, test } from 'vitest';
import { fetchBars, startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, seedMarketData } from '../../test/seedMarketData';
import { countBlockedQueries } from '../../test/testDatabase';
import { runInTransaction } from '../database/pool';

test('a tick is stored while an import is writing earlier days', async () => {
  const server = await startQuoteServer();
  const daily_bars = [
    createDailyBar('2330', '2026-09-09', 98),
    createDailyBar('2330', '2026-09-10', 99),
  ];

  const [pendingImport] = await runInTransaction(server.pool, async (client) => {
    // This uncommitted row makes the import wait at its first bar.
    await client.query(
      "INSERT INTO daily_bars (symbol, date, close) VALUES ('2330', '2026-09-09', 1)",
    );
    const writing = seedMarketData(server, { daily_bars });
    await expect.poll(() => countBlockedQueries(server.pool)).toBe(1);
    await server.postTicks({ symbol: '2330', last: 101 });
    return [writing];
  });
  await pendingImport;

  const { items } = await fetchBars(server, '2330', '1M');
  expect(items.map((bar) => bar.c)).toEqual([98, 99, 101]);
});
