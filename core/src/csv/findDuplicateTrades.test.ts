import { expect, test } from 'vitest';
import { createGroups } from '../../test/watchlistFixtures';
import { findDuplicateTrades } from './findDuplicateTrades';

const GROUPS = createGroups({ name: 'Tech', symbols: ['2330'], holdingCount: 1 });
const SAVED_TRADE = { side: 'buy', date: '2024-08-15', shares: 1000, price: 500 };
const SAVED_RECORD = { groupName: 'Tech', symbol: '2330', trade: SAVED_TRADE };

test('a record that equals a saved trade is a duplicate', () => {
  expect(findDuplicateTrades([SAVED_RECORD], GROUPS)).toEqual(new Set([SAVED_TRADE]));
});

test.each([
  ['group', { groupName: 'Chips' }],
  ['symbol', { symbol: '2317' }],
  ['side', { trade: { ...SAVED_TRADE, side: 'sell' } }],
  ['date', { trade: { ...SAVED_TRADE, date: '2024-08-16' } }],
  ['share count', { trade: { ...SAVED_TRADE, shares: 2000 } }],
  ['price', { trade: { ...SAVED_TRADE, price: 501 } }],
])('a record with another %s is no duplicate', (_field, difference) => {
  expect(findDuplicateTrades([{ ...SAVED_RECORD, ...difference }], GROUPS).size).toBe(0);
});

test('a record without a trade matches no saved trade', () => {
  expect(findDuplicateTrades([{ ...SAVED_RECORD, trade: null }], GROUPS).size).toBe(0);
});
