import { expect, test } from 'vitest';
import {
  createDividend,
  createPosition,
  createPurchase,
  createSale,
  TODAY,
} from '../../test/portfolioFixtures';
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

test('shares bought today need no reference price', () => {
  const position = createPosition('2317', [createPurchase(TODAY, 1000, 104)]);

  expect(calculateDayProfit(position, { ...QUOTE, change: null }).toFixed()).toBe('1000');
});

test.each(['2026-07-01', TODAY, '2027-01-04'])(
  "an ex-date of %s does not outdate today's quote",
  (exDate) => {
    const position = createPosition('2317', [OLD_PURCHASE, createDividend(exDate, 2)]);

    expect(calculateDayProfit(position, QUOTE).toFixed()).toBe('5000');
  },
);
