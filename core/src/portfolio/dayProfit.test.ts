import { expect, test } from 'vitest';
import { createPosition, createPurchase, createSale, TODAY } from '../../test/portfolioFixtures';
import { calculateDayProfit } from './dayProfit';

const QUOTE = { last: 105, change: 5, trading_date: TODAY };
const OLD_PURCHASE = createPurchase('2026-01-05', 1000, 80);

test.each([
  ['held since an earlier day gain from the reference price', [OLD_PURCHASE], '5000'],
  ['bought today gain from their cost', [createPurchase(TODAY, 1000, 104)], '1000'],
  ['sold today gain up to their sale price', [OLD_PURCHASE, createSale(TODAY, 1000, 102)], '2000'],
])('shares %s', (_name, trades, expectedProfit) => {
  expect(calculateDayProfit(createPosition('2317', trades), QUOTE).toFixed()).toBe(expectedProfit);
});

test('the profit is unknown without a reference price', () => {
  const position = createPosition('2317', [OLD_PURCHASE]);

  expect(calculateDayProfit(position, { ...QUOTE, change: null })).toBeNull();
});
