import { expect, test } from 'vitest';
import { createAction, createHistory } from '../../test/stockFixtures';
import { listSplits, restateStatements } from './restateStatements';

const actions = [createAction('2026-07-24', 0, 2)];
const firstQuarter = { year: 2026, quarter: 1, net_income: 1000, eps: 10 };

function listRestatedEps(statements) {
  return restateStatements(createHistory({ actions, statements })).map(({ eps }) => eps);
}

test('halves the EPS of statements filed before a split of 1 into 2', () => {
  const secondQuarter = { year: 2026, quarter: 2, net_income: 2200, eps: 22 };

  expect(listRestatedEps([firstQuarter, secondQuarter])).toEqual([5, 11]);
});

test('keeps the EPS of a quarter that ended before the split and was filed after it', () => {
  const secondQuarter = { year: 2026, quarter: 2, net_income: 2200, eps: 11 };

  expect(listRestatedEps([firstQuarter, secondQuarter])).toEqual([5, 11]);
});

test('halves the book value of a quarter that ended before the split', () => {
  const statements = [{ year: 2026, quarter: 2, book_value_per_share: 80 }];

  expect(restateStatements(createHistory({ actions, statements }))[0].book_value_per_share).toBe(
    40,
  );
});

test.each([
  { net_income: 1, eps: 0 },
  { net_income: null, eps: 10 },
])('a quarter with %j implies no share count', (figures) => {
  const statements = [
    { year: 2025, quarter: 4, net_income: 4000, eps: 40 },
    { year: 2026, quarter: 1, ...figures },
    { year: 2026, quarter: 2, net_income: 2200, eps: 11 },
  ];

  expect(listRestatedEps(statements).at(-1)).toBe(11);
});

test('a cash dividend is no split', () => {
  expect(listSplits([createAction('2026-07-24', 3)])).toEqual([]);
});
