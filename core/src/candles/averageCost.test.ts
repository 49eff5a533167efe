import { expect, test } from 'vitest';
import { calculateAdjustedAverageCost } from './averageCost';

const SPLIT = { ex_date: '2025-06-18', shares_before: 1, shares_after: 4 };
const EARLY_PURCHASE = { shares: 1000, cost_price: 194.05, bought_on: '2025-01-02' };

test('a split after the purchase divides the cost', () => {
  expect(calculateAdjustedAverageCost([EARLY_PURCHASE], [SPLIT], '2026-12-31')).toBe(48.5125);
});

test('a purchase on the ex-date is already in the new shares', () => {
  const holding = { shares: 1000, cost_price: 47.5, bought_on: '2025-06-18' };

  expect(calculateAdjustedAverageCost([holding], [SPLIT], '2026-12-31')).toBe(47.5);
});

test('purchases on both sides of a split are weighted by their new share counts', () => {
  const holdings = [EARLY_PURCHASE, { shares: 1000, cost_price: 60, bought_on: '2025-10-01' }];

  expect(calculateAdjustedAverageCost(holdings, [SPLIT], '2026-12-31')).toBe(50.81);
});

test('a split after the as-of date changes nothing', () => {
  expect(calculateAdjustedAverageCost([EARLY_PURCHASE], [SPLIT], '2025-06-17')).toBe(194.05);
});

test('there is no average cost without holdings', () => {
  expect(calculateAdjustedAverageCost([], [SPLIT], '2026-12-31')).toBeNull();
});
