import { expect, test } from 'vitest';
import { createBar, createHistory } from '../../test/stockFixtures';
import { calculatePriceRatioRange } from './ratioHistory';

const statements = [2020, 2021, 2022].map((year) => ({ year, quarter: 4, eps: 5 }));

test('a statement prices the close of its filing deadline', () => {
  const bars = [2021, 2022, 2023].map((year) => createBar(`${year}-03-31`, 100));

  const range = calculatePriceRatioRange(createHistory({ statements, bars }), 'pe');

  expect(range).toEqual({ low: 20, mean: 20, high: 20, period_count: 3 });
});

test('a later action with an unknown share ratio leaves past PE as it was', () => {
  const bars = [2021, 2022, 2023].map((year) => createBar(`${year}-06-01`, 100));
  const actions = [{ ex_date: '2023-07-14', previous_close: 100, reference_price: 90 }];

  const range = calculatePriceRatioRange(createHistory({ statements, bars, actions }), 'pe');

  expect(range.mean).toBe(20);
});
