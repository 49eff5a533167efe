import Big from 'big.js';
import { expect, test } from 'vitest';
import {
  createDividend,
  createPosition,
  createPurchase,
  serializeDecimals,
  TODAY,
} from '../../test/portfolioFixtures';
import {
  estimatePremium,
  groupPaymentsByMonth,
  listPayments,
  summarizePayments,
  sumPayments,
} from './dividendSchedule';
import { calculatePosition } from './position';

const POSITIONS = [
  createPosition('2330', [
    createPurchase('2025-01-02', 1000, 1000),
    createDividend('2025-09-16', 5),
    createDividend('2026-09-16', 6, { payment_date: '2026-10-08' }),
    createDividend('2026-12-10', 7, { payment_date: '2027-01-07' }),
  ]),
  createPosition('INTC', [
    createPurchase('2025-01-02', 100, 20),
    createDividend('2026-10-20', 0.125),
  ]),
];
const RATES = { 2330: 1, INTC: 32 };

test('a dividend is upcoming until its payment date', () => {
  const totals = summarizePayments(listPayments(POSITIONS, RATES), TODAY);

  expect(serializeDecimals(totals)).toEqual({
    received: '11400',
    receivedInLastYear: '6400',
    upcoming: '7000',
    premium: '0',
  });
});

test.each([
  [TODAY, '5000'],
  ['2025-12-31', '0'],
])("a dividend paid on %s adds %s to the last year's total", (date, expectedTotal) => {
  const position = createPosition('2330', [
    createPurchase('2025-01-02', 1000, 1000),
    createDividend(date, 5),
  ]);

  const totals = summarizePayments(listPayments([position], RATES), TODAY);

  expect(totals.receivedInLastYear.toFixed()).toBe(expectedTotal);
});

test('a dividend without an amount has no value in TWD and no premium', () => {
  const position = createPosition('2330', [
    createPurchase('2025-01-02', 1000, 1000),
    createDividend('2026-09-16', null),
  ]);

  expect(serializeDecimals(listPayments([position], RATES))).toMatchObject([
    { homeAmount: null, premium: '0' },
  ]);
});

test('months are newest first, with their totals in TWD', () => {
  const months = groupPaymentsByMonth(listPayments(POSITIONS, RATES));

  expect(months.map(({ month, payments }) => [month, sumPayments(payments).toFixed()])).toEqual([
    ['2027-01', '7000'],
    ['2026-10', '6400'],
    ['2025-09', '5000'],
  ]);
});

test('dividends without an exchange rate have no total', () => {
  expect(sumPayments(listPayments([POSITIONS[1]], {}))).toBeNull();
});

test.each([
  ['under the threshold', '2330', 19_999, '2026-07-01', 0],
  ['at the threshold', '2330', 20_000, '2026-07-01', 422],
  ['over the ceiling', '2330', 15_000_000, '2026-07-01', 211_000],
  ['at the rate of its own year', '2330', 20_000, '2020-12-31', 382],
  ['at the lower threshold of its own year', '2330', 5_000, '2015-12-31', 100],
  ['from before the premium existed', '2330', 20_000, '2012-12-31', 0],
  ['from a foreign stock', 'INTC', 20_000, '2026-07-01', 0],
  ['from a bond ETF', '00679B', 20_000, '2026-07-01', 0],
])('estimates the premium of a dividend %s', (_name, symbol, amount, date, expectedPremium) => {
  expect(estimatePremium(symbol, new Big(amount), date).toNumber()).toBe(expectedPremium);
});

test('the shares of all groups make one payment, which can reach the threshold', () => {
  const item = { holdings: [createPurchase('2025-01-02', 2000, 1000)], sales: [] };
  const history = { symbol: '2330', actions: [createDividend('2026-09-16', 5)] };

  const payments = listPayments([calculatePosition([item, item], history, TODAY)], RATES);

  expect(serializeDecimals(payments)).toMatchObject([{ amount: '20000', premium: '422' }]);
});
