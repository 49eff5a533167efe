import { expect, test } from 'vitest';
import { calculateQuoteValues } from './quoteValues';

const quote = {
  last: 52,
  volume: 2000,
  high: 53,
  low: 49,
  reference_price: 50,
  trading_date: '2026-09-11',
};

test('derives trade value, range, turnover and market cap from the live quote', () => {
  const lastBar = { date: '2026-09-10', trade_value: 1 };

  expect(calculateQuoteValues(quote, { issuedShares: 100_000, lastBar })).toMatchObject({
    trade_value: 104_000,
    amplitude_pct: 8,
    turnover_pct: 2,
    market_cap: 5_200_000,
  });
});

test("uses the published trade value once the quote's day is imported", () => {
  const lastBar = { date: '2026-09-11', trade_value: 102_500 };

  expect(calculateQuoteValues(quote, { issuedShares: null, lastBar }).trade_value).toBe(102_500);
});

test('rounds amounts to whole units of the currency', () => {
  const values = calculateQuoteValues({ ...quote, last: 10.05, volume: 3 }, { issuedShares: 7 });

  expect(values).toMatchObject({ trade_value: 30, market_cap: 70 });
});

test.each(['index', 'commodity'])(
  'estimates no trade value for an instrument of kind %s',
  (kind) => {
    expect(calculateQuoteValues(quote, { issuedShares: null }, kind).trade_value).toBeNull();
  },
);
