import { expect, test } from 'vitest';
import { calculatePosition, calculateProfit } from './holdingProfit';

test('multiplies the price difference by the shares', () => {
  const profit = calculateProfit([{ shares: 1000, cost_price: 500 }], 580);

  expect(profit).toEqual({ marketValue: 580_000, amount: 80_000, percentage: 16 });
});

test('calculates a loss without binary rounding error', () => {
  const profit = calculateProfit([{ shares: 3, cost_price: 0.3 }], 0.1);

  expect(profit).toEqual({ marketValue: 0.3, amount: -0.6, percentage: -66.67 });
});

test('keeps every decimal of the cost price', () => {
  const position = calculatePosition([{ shares: 1000, cost_price: 2.44149 }]);

  expect(position.cost).toBe(2441.49);
});

test('weights the average cost by shares', () => {
  const position = calculatePosition([
    { shares: 3000, cost_price: 100 },
    { shares: 1000, cost_price: 120 },
  ]);

  expect(position).toEqual({ shares: 4000, cost: 420_000, averageCost: 105 });
});
