import { expect, test } from 'vitest';
import { createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

test('serves each requested symbol its actions, oldest first, with the date in Taipei', async () => {
  const server = await startTestServer({ time: '2026-09-11T00:30:00+08:00' });
  const split = { ex_date: '2025-06-18', cash_dividend: 0, shares_before: 1, shares_after: 4 };
  await seedMarketData(server, {
    corporate_actions: [
      { symbol: '0050', ex_date: '2027-01-21' },
      { symbol: '0050', ...split },
    ],
  });
  const { body: markets } = await server.sendRequest('GET', '/markets');

  const { body } = await server.sendRequest('GET', '/corporate-actions?symbols=0050.TW,2330');

  expect(body).toMatchObject({
    as_of: '2026-09-11',
    data_version: markets.data_version,
    items: [
      {
        symbol: '0050',
        actions: [split, { ex_date: '2027-01-21', cash_dividend: null, shares_after: null }],
      },
      { symbol: '2330', actions: [] },
    ],
  });
});

test('serves the companies that the requested ETFs hold', async () => {
  const server = await startTestServer();
  await seedMarketData(server, {
    instruments: [createInstrument('2330', { name: '台積電', name_en: 'TSMC' })],
    etf_holdings: [
      { etf_symbol: '0050', symbol: '2330', weight: 57.5 },
      { etf_symbol: '0050', symbol: 'TXF', name: '臺股期貨', weight: 1 },
      { etf_symbol: '0052', symbol: '2330', weight: 70 },
    ],
  });

  const { body } = await server.sendRequest('GET', '/etfs/constituents?symbols=0050');

  expect(body.items).toEqual([
    { etf_symbol: '0050', symbol: '2330', name: '台積電', name_en: 'TSMC', weight: 57.5 },
  ]);
});

test('rejects a symbol with a control character', async () => {
  const server = await startTestServer();

  const { status } = await server.sendRequest('GET', '/corporate-actions?symbols=2330%00');

  expect(status).toBe(400);
});
