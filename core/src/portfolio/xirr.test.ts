import { expect, test } from 'vitest';
import { calculateXirr } from './xirr';

function createCashFlows(amountsByDate) {
  return Object.entries(amountsByDate).map(([date, amount]) => ({
    time: Date.parse(date),
    amount,
  }));
}

// The first case is the example in Excel's documentation. The others are from the tests of
// Portfolio Performance.
test.each([
  {
    name: 'four repayments',
    amounts: {
      '2008-01-01': -10000,
      '2008-03-01': 2750,
      '2008-10-30': 4250,
      '2009-02-15': 3250,
      '2009-04-01': 2750,
    },
    expectedRate: 0.373362535,
    digitCount: 8,
  },
  {
    name: 'two cash flows',
    amounts: { '2010-01-01': -200, '2010-12-31': 210 },
    expectedRate: 0.050140747,
    digitCount: 8,
  },
  {
    name: 'ten years with dividends',
    amounts: {
      '2002-11-30': -4398,
      '2007-06-11': 200,
      '2008-05-11': 270,
      '2009-05-01': 280,
      '2010-06-01': 280,
      '2011-05-02': 300,
      '2012-04-30': 330,
      '2012-12-06': 14508,
    },
    expectedRate: 0.1444629967,
    digitCount: 4,
  },
  {
    name: 'a nearly total loss',
    amounts: { '2019-05-24': -1560.94, '2020-01-13': -1160, '2020-06-29': 42.8 },
    expectedRate: -0.999251643,
    digitCount: 4,
  },
])('finds the published rate of $name', ({ amounts, expectedRate, digitCount }) => {
  expect(calculateXirr(createCashFlows(amounts))).toBeCloseTo(expectedRate, digitCount);
});

test('does not overflow on cash flows that are 50 years apart', () => {
  const amounts = { '1974-01-01': -100, '1975-01-01': 110, '2025-01-01': -100, '2026-01-01': 110 };

  expect(calculateXirr(createCashFlows(amounts))).toBeCloseTo(0.1, 8);
});

test.each([
  ['no cash flows', {}],
  ['payments only', { '2025-01-02': -100, '2026-01-02': -100 }],
])('finds no rate for %s', (_name, amounts) => {
  expect(calculateXirr(createCashFlows(amounts))).toBeNull();
});
