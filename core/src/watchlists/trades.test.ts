import { expect, test } from 'vitest';
import { createGroups } from '../../test/watchlistFixtures';
import { createTradeRemoval, hasTrades } from './trades';

test.each([
  [{ holdingCount: 1 }, true],
  [{ saleCount: 1 }, true],
  [{}, false],
])('an item with %j has trades: %s', (counts, expected) => {
  const [group] = createGroups({ symbols: ['2330'], ...counts });

  expect(hasTrades(group.items[0])).toBe(expected);
});

test.each([
  ['buy', { type: 'remove_holding', holding_id: 'trade-id' }],
  ['sell', { type: 'remove_sale', sale_id: 'trade-id' }],
])('removes a trade of side %s with %j', (side, expectedMutation) => {
  const itemKey = { group_id: 'group-id', symbol: '2330' };

  expect(createTradeRemoval(itemKey, { id: 'trade-id', side })).toMatchObject(expectedMutation);
});
