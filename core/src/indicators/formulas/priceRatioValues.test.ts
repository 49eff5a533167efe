import { expect, test } from 'vitest';
import { calculateValues, CLOSE_DATE } from '../../../test/stockFixtures';

const statements = [{ year: 2025, quarter: 4, eps: 5, book_value_per_share: 40, revenue: 250 }];

test('trailing EPS is this year to date plus the rest of last year', () => {
  const { eps } = calculateValues({
    statements: [
      { year: 2025, quarter: 3, eps: 4.1 },
      { year: 2025, quarter: 4, eps: 6.3 },
      { year: 2026, quarter: 3, eps: 7.7 },
    ],
  });

  expect(eps).toBe(9.9);
});

test('a half-year statement alone gives no trailing EPS', () => {
  expect(calculateValues({ statements: [{ year: 2026, quarter: 2, eps: 4 }] }).eps).toBeNull();
});

test('computes PE, PB and PS from the close and the statements', () => {
  expect(calculateValues({ statements, issued_shares: 10_000 })).toMatchObject({
    pe: 20,
    pb: 2.5,
    ps: 4,
  });
});

test('published PE and PB win over computed ones', () => {
  const ratios = [{ date: CLOSE_DATE, pe: 19.5, pb: 2.4, close: 100 }];

  expect(calculateValues({ statements, ratios })).toMatchObject({ pe: 19.5, pb: 2.4 });
});

test('ratios published before the last close follow the price since', () => {
  const ratios = [{ date: '2026-12-01', pe: 10, pb: 2, close: 80 }];

  expect(calculateValues({ ratios })).toMatchObject({ pe: 12.5, pb: 2.5 });
});

test('infers EPS and book value from published ratios when no statement gives them', () => {
  const ratios = [{ date: CLOSE_DATE, pe: 25, pb: 2, close: 100 }];

  expect(calculateValues({ ratios })).toMatchObject({ eps: 4, book_value_per_share: 50 });
});

test('derives book value from equity, which is stored in thousands', () => {
  const values = calculateValues({
    statements: [{ year: 2025, quarter: 4, equity: 500 }],
    issued_shares: 10_000,
  });

  expect(values.book_value_per_share).toBe(50);
});

test('a loss-maker has no PE', () => {
  expect(calculateValues({ statements: [{ year: 2025, quarter: 4, eps: -1 }] }).pe).toBeNull();
});

test.each([
  ['a statement from two years earlier', { statements: [{ year: 2024, quarter: 4, eps: 5 }] }],
  ['ratios from a year earlier', { ratios: [{ date: '2025-12-31', pe: 10, pb: 2, close: 50 }] }],
  ["last month's ratios without their close", { ratios: [{ date: '2026-11-30', pe: 10, pb: 2 }] }],
])('the close gets no PE from %s', (_description, records) => {
  expect(calculateValues(records)).toMatchObject({ eps: null, pe: null });
});
