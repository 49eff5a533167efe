import { expect, test } from 'vitest';
import { createAction } from '../../test/stockFixtures';
import { calculateTrailingDividend } from './dividends';

test('sums the four latest quarterly dividends', () => {
  const actions = [
    createAction('2025-12-11', 5),
    createAction('2026-03-17', 6),
    createAction('2026-06-11', 6),
    createAction('2026-09-16', 7),
    createAction('2026-12-10', 7),
  ];

  expect(calculateTrailingDividend(actions, '2026-12-31')).toBe(26);
});

test('restates a dividend that was paid before a split', () => {
  const actions = [
    createAction('2025-01-17', 2.7),
    createAction('2025-06-18', 0, 4),
    createAction('2025-07-21', 0.36),
  ];

  expect(calculateTrailingDividend(actions, '2025-12-31')).toBe(1.035);
});

test('restates a dividend that was paid together with a stock dividend', () => {
  expect(calculateTrailingDividend([createAction('2024-07-24', 35, 2)], '2024-12-31')).toBe(17.5);
});

test('counts a yearly dividend once when it comes earlier than last year', () => {
  const actions = [createAction('2025-08-16', 2), createAction('2026-07-14', 3)];

  expect(calculateTrailingDividend(actions, '2026-07-20')).toBe(3);
});

test("keeps last year's dividend while this year's is three weeks late", () => {
  const actions = [createAction('2025-07-14', 2), createAction('2026-08-04', 3)];

  expect(calculateTrailingDividend(actions, '2026-08-03')).toBe(2);
});

test('returns 0 for a company that stopped paying', () => {
  expect(calculateTrailingDividend([createAction('2025-07-14', 2)], '2026-12-31')).toBe(0);
});

test('returns null without any past action', () => {
  expect(calculateTrailingDividend([createAction('2027-01-15', 2)], '2026-12-31')).toBeNull();
});

test('returns null when the terms of a recent action are unknown', () => {
  const action = { ex_date: '2026-07-14', previous_close: 100, reference_price: 90 };

  expect(calculateTrailingDividend([action], '2026-12-31')).toBeNull();
});
