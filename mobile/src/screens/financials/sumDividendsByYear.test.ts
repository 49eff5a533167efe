import { expect, test } from 'vitest';
import { sumDividendsByYear } from './sumDividendsByYear';

test('sums each year, and leaves a year without a record unknown', () => {
  const dividends = ['2024-03-15', '2024-09-16', '2026-07-15'].map((ex_date) => ({
    ex_date,
    adjusted_cash_dividend: 2,
  }));

  expect(sumDividendsByYear(dividends)).toEqual([
    { year: '2024', total: 4 },
    { year: '2025', total: null },
    { year: '2026', total: 2 },
  ]);
});
