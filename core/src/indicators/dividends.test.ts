import { expect, test } from 'vitest';
import { createAction, createHistory, listMonths } from '../../test/stockFixtures';
import { calculateTrailingDividend, isCashUnknown, isYearReported } from './dividends';

function calculateDividend(actions, asOfDate, records = {}) {
  return calculateTrailingDividend(createHistory({ actions, ...records }), asOfDate);
}

test('sums the four latest quarterly dividends', () => {
  const actions = [
    createAction('2025-12-11', 5),
    createAction('2026-03-17', 6),
    createAction('2026-06-11', 6),
    createAction('2026-09-16', 7),
    createAction('2026-12-10', 7),
  ];

  expect(calculateDividend(actions, '2026-12-31')).toBe(26);
});

test('restates a dividend that was paid before a split', () => {
  const actions = [
    createAction('2025-01-17', 2.7),
    createAction('2025-06-18', 0, 4),
    createAction('2025-07-21', 0.36),
  ];

  expect(calculateDividend(actions, '2025-12-31')).toBe(1.035);
});

test('restates a dividend that was paid together with a stock dividend', () => {
  expect(calculateDividend([createAction('2024-07-24', 35, 2)], '2024-12-31')).toBe(17.5);
});

test('counts a yearly dividend once when it comes earlier than last year', () => {
  const actions = [createAction('2025-08-16', 2), createAction('2026-07-14', 3)];

  expect(calculateDividend(actions, '2026-07-20')).toBe(3);
});

test("keeps last year's dividend while this year's is three weeks late", () => {
  const actions = [createAction('2025-07-14', 2), createAction('2026-08-04', 3)];

  expect(calculateDividend(actions, '2026-08-03')).toBe(2);
});

test.each([
  ['2025-07-14', 2],
  ['2026-09-11', 2],
  ['2026-09-12', null],
])('on %s, a dividend of 2025-07-14 gives %s', (asOfDate, expectedDividend) => {
  expect(calculateDividend([createAction('2025-07-14', 2)], asOfDate)).toBe(expectedDividend);
});

test.each([
  ['2025-04-15', '2025-07-15'],
  ['2025-08-07', '2025-11-07'],
])('a yearly payment replaces the quarterly ones of %s and %s', (...exDates) => {
  const actions = [
    ...exDates.map((exDate) => createAction(exDate, 1)),
    createAction('2026-07-15', 4),
  ];

  expect(calculateDividend(actions, '2026-07-20')).toBe(4);
});

test('ignores a future dividend whose amount is unannounced', () => {
  const actions = [createAction('2026-07-15', 2), createAction('2027-01-15', null)];

  expect(calculateDividend(actions, '2026-12-31')).toBe(2);
});

test("returns 0 for a company that a year of the market's ex-dates leaves out", () => {
  const actions = [createAction('2025-07-14', 2)];

  expect(calculateDividend(actions, '2026-12-31', { reported_months: listMonths(2026) })).toBe(0);
});

test("sums a young fund's payments once a year of the market's ex-dates is stored", () => {
  const actions = [createAction('2026-11-16', 0.1), createAction('2026-12-16', 0.2)];

  expect(calculateDividend(actions, '2026-12-31', { reported_months: listMonths(2026) })).toBe(0.3);
});

test.each([
  ['an earlier year', '1234', ['2024-07-15']],
  ['three quarterly payments', '1234', ['2026-03-17', '2026-06-16', '2026-09-16']],
  ['one payment of a fund', '00999', ['2026-07-16']],
  ['one recent payment of a quarterly payer', '1234', ['2024-09-16', '2024-12-16', '2026-09-16']],
  ['the payments until half a year ago', '1234', ['2025-01-15', '2025-07-15', '2026-01-15']],
])('returns null with only %s stored', (_description, symbol, exDates) => {
  const actions = exDates.map((exDate) => createAction(exDate, 1));

  expect(calculateDividend(actions, '2026-09-29', { symbol })).toBeNull();
});

test('returns null while the amount of a past dividend is unannounced', () => {
  const actions = [createAction('2026-01-15', 1), createAction('2026-07-15', null)];

  expect(calculateDividend(actions, '2026-09-29')).toBeNull();
});

test('returns null without any past action', () => {
  expect(calculateDividend([createAction('2027-01-15', 2)], '2026-12-31')).toBeNull();
});

test('returns null when the terms of a recent action are unknown', () => {
  const action = { ex_date: '2026-07-14', previous_close: 100, reference_price: 90 };

  expect(calculateDividend([action], '2026-12-31')).toBeNull();
});

test.each([
  ['an ex-date without terms', true, {}],
  [
    'a capital reduction that only its prices show',
    false,
    { previous_close: 40, reference_price: 50 },
  ],
])('%s is a dividend of an unknown amount: %s', (_description, expected, terms) => {
  expect(isCashUnknown({ ex_date: '2026-07-14', ...terms })).toBe(expected);
});

test.each([
  ['2026-12-15', false],
  ['2026-12-16', true],
])('the months of 2026 cover the year to %s: %s', (endDate, expected) => {
  expect(isYearReported({ reported_months: listMonths(2026) }, endDate)).toBe(expected);
});
