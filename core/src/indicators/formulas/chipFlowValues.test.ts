import { expect, test } from 'vitest';
import { calculateValues, createBars } from '../../../test/stockFixtures';

const bars = createBars(Array(20).fill(100));
const trades = bars.map(({ date }) => ({
  date,
  foreign_net_shares: 1500,
  trust_net_shares: -700,
  dealer_net_shares: 200,
}));

test('converts the latest net shares to lots', () => {
  expect(calculateValues({ trades })).toMatchObject({
    foreign_net_lots: 1.5,
    trust_net_lots: -0.7,
    dealer_net_lots: 0.2,
  });
});

test('counts consecutive sessions of net buying', () => {
  expect(calculateValues({ bars, trades })).toMatchObject({
    foreign_consecutive_buy_days: 20,
    trust_consecutive_buy_days: 0,
  });
});

test('a session without institutional trades ends a buying streak', () => {
  const values = calculateValues({
    bars,
    trades: trades.filter(({ date }) => date !== '2026-12-28'),
  });

  expect(values.foreign_consecutive_buy_days).toBe(3);
});

test('sums 20 sessions of all three groups over issued shares', () => {
  expect(calculateValues({ trades, issued_shares: 1e6 }).institutional_net_20d_pct).toBe(2);
});

test('gives no 20-day figure for 19 sessions', () => {
  expect(
    calculateValues({ trades: trades.slice(1), issued_shares: 1e6 }).institutional_net_20d_pct,
  ).toBeNull();
});

test('gives no 20-day figure when one of the sessions has no row', () => {
  const olderTrade = { ...trades[0], date: '2026-12-01' };
  const tradesWithGap = [olderTrade, ...trades.filter(({ date }) => date !== '2026-12-28')];

  const values = calculateValues({ bars, trades: tradesWithGap, issued_shares: 1e6 });

  expect(values.institutional_net_20d_pct).toBeNull();
});

test('divides the margin balance by its limit, and the short balance by the margin balance', () => {
  const margin_balances = [{ margin_lots: 200, margin_limit_lots: 1000, short_lots: 10 }];

  expect(calculateValues({ margin_balances })).toMatchObject({
    margin_utilization_pct: 20,
    short_to_margin_pct: 5,
  });
});
