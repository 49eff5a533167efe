import { expect, test } from 'vitest';
import { calculateValues, createAction, listMonths } from '../../../test/stockFixtures';

function createYearlyDividends(years) {
  return years.map((year) => createAction(`${year}-07-15`, 4));
}

test('divides the cash dividend by the close and by EPS', () => {
  const values = calculateValues({
    actions: createYearlyDividends([2026]),
    statements: [{ year: 2025, quarter: 4, eps: 5 }],
  });

  expect(values).toMatchObject({ dividend_yield_pct: 4, payout_ratio_pct: 80 });
});

test("averages five years of dividends in today's shares", () => {
  const actions = [
    ...createYearlyDividends([2022, 2023, 2024, 2025]),
    createAction('2026-03-02', 0, 2),
    ...createYearlyDividends([2026]),
  ];

  expect(calculateValues({ actions }).dividend_yield_5y_pct).toBe(2.4);
});

test('gives no five-year yield for three years of dividends', () => {
  expect(
    calculateValues({ actions: createYearlyDividends([2024, 2025, 2026]) }).dividend_yield_5y_pct,
  ).toBeNull();
});

test('a year without a dividend ends the streak', () => {
  expect(
    calculateValues({
      actions: createYearlyDividends([2023, 2025, 2026]),
      reported_months: listMonths(2024),
    }).consecutive_dividend_years,
  ).toBe(2);
});

test("the streak holds until this year's dividend can no longer come", () => {
  expect(
    calculateValues({
      actions: createYearlyDividends([2024, 2025]),
      reported_months: [2023, 2026].flatMap(listMonths),
    }).consecutive_dividend_years,
  ).toBe(2);
});

test('one stored year of dividends gives no streak', () => {
  const values = calculateValues({ actions: createYearlyDividends([2026]) });

  expect(values.consecutive_dividend_years).toBeNull();
});

test.each([
  ['only shares', 2, createAction('2024-07-15', 0, 1.1)],
  ['an unknown amount of cash', 3, createAction('2024-07-15', null)],
])(
  'a dividend of %s before two years of cash gives a streak of %d',
  (_description, expectedYears, action) => {
    const values = calculateValues({
      actions: [action, ...createYearlyDividends([2025, 2026])],
      reported_months: [2023, 2024].flatMap(listMonths),
    });

    expect(values.consecutive_dividend_years).toBe(expectedYears);
  },
);

test.each([
  ['2026-07-14', 2],
  ['2026-07-15', 3],
])(
  'on %s, a third dividend with an ex-date of 2026-07-15 gives a streak of %d',
  (date, expectedYears) => {
    const values = calculateValues({
      date,
      actions: createYearlyDividends([2024, 2025, 2026]),
      reported_months: listMonths(2023),
    });

    expect(values.consecutive_dividend_years).toBe(expectedYears);
  },
);
