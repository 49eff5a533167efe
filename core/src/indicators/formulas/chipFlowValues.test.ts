import { expect, test } from 'vitest';
import { calculateValues, createBars } from '../../../test/stockFixtures';

const trades = createBars(Array(20).fill(100)).map(({ date }) => ({
  date,
  foreign_net_shares: 1500,
  trust_net_shares: -700,
  dealer_net_shares: 200,
}));

test('converts the latest net shares to lots', () => {
  const lastSession = { foreign_net_shares: 1234, trust_net_shares: -900, dealer_net_shares: 5000 };

  expect(calculateValues({ trades: [...trades, lastSession] })).toMatchObject({
    foreign_net_lots: 1.234,
    trust_net_lots: -0.9,
    dealer_net_lots: 5,
  });
});

test('counts consecutive sessions of net buying', () => {
  expect(calculateValues({ trades })).toMatchObject({
    foreign_consecutive_buy_days: 20,
    trust_consecutive_buy_days: 0,
  });
});

test('net buying of one share extends a streak', () => {
  const values = calculateValues({ trades: [...trades, { foreign_net_shares: 1 }] });

  expect(values.foreign_consecutive_buy_days).toBe(21);
});

test('one stored day of buying gives no streak', () => {
  expect(calculateValues({ trades: trades.slice(-1) }).foreign_consecutive_buy_days).toBeNull();
});

test('sums 20 sessions of all three groups over issued shares', () => {
  expect(calculateValues({ trades, issued_shares: 1e6 }).institutional_net_20d_pct).toBe(2);
});

test('gives no 20-day figure for 19 sessions', () => {
  expect(
    calculateValues({ trades: trades.slice(1), issued_shares: 1e6 }).institutional_net_20d_pct,
  ).toBeNull();
});

test('divides the margin balance by its limit, and the short balance by the margin balance', () => {
  const margin_balances = [{ margin_lots: 200, margin_limit_lots: 1000, short_lots: 10 }];

  expect(calculateValues({ margin_balances })).toMatchObject({
    margin_utilization_pct: 20,
    short_to_margin_pct: 5,
  });
});

test('gives the latest foreign holding', () => {
  const foreign_holdings = [{ foreign_holding_pct: 70 }, { foreign_holding_pct: 72.5 }];

  expect(calculateValues({ foreign_holdings }).foreign_holding_pct).toBe(72.5);
});
