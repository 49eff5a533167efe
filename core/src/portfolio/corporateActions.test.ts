import { expect, test } from 'vitest';
import { createDividend } from '../../test/portfolioFixtures';
import { areHistoriesCurrent, restatePrice } from './corporateActions';

const HISTORIES = { as_of: '2026-09-11', data_version: 3 };

test('histories are current for a quote of their own day', () => {
  expect(areHistoriesCurrent(HISTORIES, '2026-09-11', 3)).toBe(true);
});

test('a quote of a later day outdates histories', () => {
  expect(areHistoriesCurrent(HISTORIES, '2026-09-14', 3)).toBe(false);
});

test('a later import outdates histories', () => {
  expect(areHistoriesCurrent(HISTORIES, '2026-09-11', 4)).toBe(false);
});

test('a quote from before an ex-date is restated without the dividend', () => {
  const quote = { last: 100, trading_date: '2026-09-15' };

  const price = restatePrice(quote, [createDividend('2026-09-16', 5)], '2026-09-16');

  expect(price.toFixed()).toBe('95');
});
