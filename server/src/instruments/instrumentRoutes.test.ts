import { addToDate } from '@hongpan/core/dates/calendarDates';
import { expect, test } from 'vitest';
import { startQuoteServer } from '../../test/quoteServer';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';

test('lists the known instruments among the requested symbols', async () => {
  const server = await startQuoteServer();

  const { body } = await server.sendRequest('GET', '/instruments?symbols=9999,2330.TW');

  expect(body.items).toMatchObject([{ symbol: '2330', kind: 'stock', market: 'TWSE' }]);
});

test('gives the split-adjusted range of the year that ends on the latest bar', async () => {
  const server = await startQuoteServer();
  await seedMarketData(server, {
    daily_bars: [
      createDailyBar('2330', '2025-09-10', 900),
      ...Array.from({ length: 364 }, (_, days) =>
        createDailyBar('2330', addToDate('2025-09-11', { days }), 240),
      ),
    ],
    corporate_actions: [
      { symbol: '2330', ex_date: '2026-09-10', shares_before: 1, shares_after: 2 },
    ],
  });

  const { body } = await server.sendRequest('GET', '/instruments/2330');

  expect(body).toMatchObject({ high_52w: 120, low_52w: 100 });
});

test('gives the profile of an instrument without bars a null range', async () => {
  const server = await startQuoteServer();
  await seedMarketData(server, {
    instruments: [createInstrument('1101', { issued_shares: 5000 })],
  });

  const { body } = await server.sendRequest('GET', '/instruments/1101');

  expect(body).toMatchObject({ issued_shares: 5000, high_52w: null, low_52w: null });
});

test('answers 404 for the profile of an unknown symbol', async () => {
  const server = await startQuoteServer();

  expect((await server.sendRequest('GET', '/instruments/9999')).status).toBe(404);
});
