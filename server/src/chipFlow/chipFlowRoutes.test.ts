import { addToDate } from '@hongpan/core/dates/calendarDates';
import { expect, test } from 'vitest';
import { createInstrument, seedMarketData } from '../../test/seedMarketData';
import { startTestServer } from '../../test/testServer';

async function fetchChipFlow(records, symbol = '2330') {
  const server = await startTestServer();
  await seedMarketData(server, { instruments: [createInstrument('2330')], ...records });
  const { body } = await server.sendRequest('GET', `/chip-flow/${symbol}`);
  return body;
}

function createTrade(date) {
  const netShares = { foreign_net_shares: 5000, trust_net_shares: -1200, dealer_net_shares: 0 };
  return { symbol: '2330', date, ...netShares };
}

test('lists the latest 20 days of trades, oldest first, each with its total', async () => {
  const dates = Array.from({ length: 25 }, (_, index) => addToDate('2026-09-10', { days: -index }));

  const { trades } = await fetchChipFlow({ institutional_trades: dates.map(createTrade) });

  expect(trades).toHaveLength(20);
  expect(trades.at(-1)).toMatchObject({ date: '2026-09-10', total_net_shares: 3800 });
});

test('a session without institutional trades ends a streak', async () => {
  const { net_buying } = await fetchChipFlow({
    institutional_trades: ['2026-09-07', '2026-09-09', '2026-09-10'].map(createTrade),
    reported_periods: [{ market: 'TWSE', topic: 'institutional_trades', period: '2026-09-08' }],
  });

  expect(net_buying.map((summary) => summary.consecutive_days)).toEqual([2, -2, 0, 2]);
});

test('five days with a missing report among them have no 5-day sum', async () => {
  const dates = ['2026-09-03', '2026-09-04', '2026-09-07', '2026-09-09', '2026-09-10'];

  const { net_buying } = await fetchChipFlow({ institutional_trades: dates.map(createTrade) });

  expect(net_buying[0].net_shares_5d).toBeNull();
});

test('a margin change is measured from the previous trading day only', async () => {
  const { margin_balances } = await fetchChipFlow({
    margin_balances: [
      { symbol: '2330', date: '2026-09-04', margin_lots: 1000, short_lots: 50 },
      { symbol: '2330', date: '2026-09-07', margin_lots: 1200, short_lots: 45 },
      { symbol: '2330', date: '2026-09-09', margin_lots: 1500, short_lots: 40 },
    ],
  });

  expect(margin_balances).toMatchObject([
    { margin_change_lots: null, short_change_lots: null },
    { margin_change_lots: 200, short_change_lots: -5 },
    { margin_change_lots: null, short_change_lots: null },
  ]);
});

test('the change in foreign holding is in percentage points', async () => {
  const { foreign_holdings } = await fetchChipFlow({
    foreign_holdings: [
      { symbol: '2330', date: '2026-09-09', foreign_holding_pct: 69.31 },
      { symbol: '2330', date: '2026-09-10', foreign_holding_pct: 69.23 },
    ],
  });

  expect(foreign_holdings.map((day) => day.foreign_holding_change)).toEqual([null, -0.08]);
});

test('a stock without reports has no days', async () => {
  expect(await fetchChipFlow({})).toMatchObject({
    trades: [],
    foreign_holdings: [],
    margin_balances: [],
  });
});

test('an unknown symbol is not found', async () => {
  expect((await fetchChipFlow({}, 'NOSUCH')).error.code).toBe('not_found');
});
