import { expect, test } from 'vitest';
import { calculateStockDividendRatio, listExDateTypes } from './exDateTypes';

const NO_DISTRIBUTION = {
  symbol: '2330',
  ex_date: '2026-09-16',
  cash_dividend: 0,
  shares_before: 1,
  shares_after: 1,
};
const UNKNOWN_RATIO = { shares_before: null, shares_after: null };
const PRICES_ONLY = { ...UNKNOWN_RATIO, cash_dividend: null, previous_close: 100 };

test.each([
  ['a cash dividend', { cash_dividend: 5 }, ['ex_dividend']],
  [
    'a cash dividend without a share ratio',
    { cash_dividend: 5, ...UNKNOWN_RATIO },
    ['ex_dividend'],
  ],
  ['an unannounced cash dividend', { cash_dividend: null }, ['ex_dividend']],
  ['a stock dividend', { shares_after: 1.05 }, ['ex_rights']],
  [
    'a stock dividend without a cash amount',
    { shares_after: 2, cash_dividend: null },
    ['ex_rights'],
  ],
  ['an unannounced stock dividend', UNKNOWN_RATIO, ['ex_rights']],
  ['a subscription', { subscription_ratio: 0.1 }, ['ex_rights']],
  ['a subscription whose terms are unknown', {}, ['ex_rights']],
  ['cash and stock', { cash_dividend: 5, shares_after: 1.05 }, ['ex_dividend', 'ex_rights']],
  [
    'cash and a subscription',
    { cash_dividend: 5, subscription_ratio: 0.1 },
    ['ex_dividend', 'ex_rights'],
  ],
  ['an undivided result', { ...PRICES_ONLY, reference_price: 90 }, ['ex_dividend', 'ex_rights']],
  ['a capital reduction', { ...PRICES_ONLY, reference_price: 120 }, []],
  ['a reverse split', { shares_before: 4 }, []],
  ['the split of an ETF', { symbol: '0050', shares_after: 4 }, []],
])('lists the event types of %s', (_label, terms, expectedTypes) => {
  expect(listExDateTypes({ ...NO_DISTRIBUTION, ...terms })).toEqual(expectedTypes);
});

test('calculates the stock dividend ratio in decimal', () => {
  expect(calculateStockDividendRatio({ shares_before: 1000, shares_after: 1030 })).toBe(0.03);
});
