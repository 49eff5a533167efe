import { expect, test } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';

test('lists the larger of two equally good matches first', async () => {
  const server = await startQuoteServer();
  await seedMarketData(server, {
    instruments: [
      createInstrument('2317', { name: '測試小', issued_shares: 1_000 }),
      createInstrument('2330', { name: '測試大', issued_shares: 9_000 }),
    ],
  });

  const { body } = await server.sendRequest('GET', `/search?q=${encodeURIComponent('測試')}`);

  expect(body.items).toMatchObject([{ symbol: '2330' }, { symbol: '2317' }]);
});

test('lists a Taiwan instrument before a larger foreign match', async () => {
  const server = await startQuoteServer();
  await seedMarketData(server, {
    instruments: [createInstrument('0005.HK', { market: 'HK' }), createInstrument('0050')],
    daily_bars: [createDailyBar('0005.HK', '2026-09-10', 100)],
  });

  const { body } = await server.sendRequest('GET', '/search?q=00');

  expect(body.items).toMatchObject([{ symbol: '0050' }, { symbol: '0005.HK' }]);
});

test('refuses a query of more than 100 characters', async () => {
  const server = await startQuoteServer();

  const { status } = await server.sendRequest('GET', `/search?q=${'a'.repeat(101)}`);

  expect(status).toBe(400);
});
