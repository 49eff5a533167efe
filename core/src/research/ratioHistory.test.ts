import { expect, test } from 'vitest';
import { createBar, createHistory } from '../../test/stockFixtures';
import { calculatePriceRatioRange } from './ratioHistory';

const statements = [2020, 2021, 2022].map((year) => ({ year, quarter: 4, eps: 5 }));

test('a statement prices the close of its filing deadline', () => {
  const bars = [2021, 2022, 2023].map((year) => createBar(`${year}-03-31`, 100));

  const range = calculatePriceRatioRange(createHistory({ statements, bars }), 'pe');

  expect(range).toEqual({ low: 20, mean: 20, high: 20, period_count: 3 });
});
