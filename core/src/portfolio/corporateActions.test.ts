import { expect, test } from 'vitest';
import { createDividend, createSplit } from '../../test/portfolioFixtures';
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

test.each([
  ["today's dividend of 5", '95', createDividend('2026-09-16', 5)],
  ["today's split of 5 into 4", '125', createSplit('2026-09-16', 5, 4)],
  ["today's dividend of an unknown amount", '100', createDividend('2026-09-16', null)],
  ["yesterday's dividend", '100', createDividend('2026-09-15', 5)],
  ["tomorrow's dividend", '100', createDividend('2026-09-17', 5)],
])("%s restates yesterday's quote of 100 as %s", (_description, expectedPrice, action) => {
  const quote = { last: 100, trading_date: '2026-09-15' };

  expect(restatePrice(quote, [action], '2026-09-16').toFixed()).toBe(expectedPrice);
});
