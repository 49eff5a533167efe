import { expect, test } from 'vitest';
import { calculateChange } from './priceChange';

test('measures the change from the reference price in decimal arithmetic', () => {
  expect(calculateChange(14.35, 14.5)).toEqual({ change: -0.15, change_pct: -1.03 });
});

test('returns a null change when the reference price is unknown', () => {
  expect(calculateChange(14.35, null)).toEqual({ change: null, change_pct: null });
});
