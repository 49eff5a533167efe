import { expect, test } from 'vitest';
import { listExDates } from './exDates';

function createReply(terms) {
  const action = { symbol: '2330', ex_date: '2026-09-09', cash_dividend: 0 };
  return {
    items: [{ date: '2026-09-04' }, { date: '2026-09-11' }],
    actions: [{ ...action, shares_before: 1, shares_after: 1, ...terms }],
  };
}

test("a dividend marks its week's candle", () => {
  expect(listExDates(createReply({ cash_dividend: 5 }), 'week')).toEqual([
    { index: 1, type: 'ex_dividend', amount: 5 },
  ]);
});

test('an ex-date without a candle marks no other', () => {
  expect(listExDates(createReply({ cash_dividend: 5 }), 'day')).toEqual([]);
});

test.each([
  ['ex_rights', { shares_after: 1.1 }],
  ['split', { symbol: '0050', shares_after: 4 }],
  ['reduction', { shares_after: 0.7 }],
])('marks %s for the terms %j', (expectedType, terms) => {
  expect(listExDates(createReply(terms), 'week')).toMatchObject([{ type: expectedType }]);
});
