import { expect, test } from 'vitest';
import { searchIndicators } from './indicatorLists';

test.each([
  [' ＲＯＥ', ['roe_pct']],
  ['殖利率', ['dividend_yield_pct', 'dividend_yield_5y_pct']],
  ['kd', ['stochastic_k', 'stochastic_d']],
])('%j finds %j', (text, expectedKeys) => {
  expect(searchIndicators(text).map(({ key }) => key)).toEqual(expectedKeys);
});
