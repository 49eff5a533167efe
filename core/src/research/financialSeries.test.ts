import { expect, test } from 'vitest';
import { createAction, createHistory, listMonths } from '../../test/stockFixtures';
import { listDividends, listQuarterResults, listRevenueMonths } from './financialSeries';

const secondQuarter = {
  year: 2026,
  quarter: 2,
  revenue: 300,
  gross_profit: 150,
  operating_income: 90,
  net_income: 50,
  eps: 3.3,
};

test('derives one quarter from two year-to-date statements', () => {
  const firstQuarter = {
    year: 2026,
    quarter: 1,
    revenue: 100,
    gross_profit: 30,
    operating_income: 20,
    net_income: 10,
    eps: 1.1,
  };

  expect(
    listQuarterResults(createHistory({ statements: [firstQuarter, secondQuarter] }))[1],
  ).toEqual({
    year: 2026,
    quarter: 2,
    eps: 2.2,
    gross_margin_pct: 60,
    operating_margin_pct: 35,
    net_margin_pct: 20,
  });
});

test('does not show a half year as one quarter', () => {
  expect(listQuarterResults(createHistory({ statements: [secondQuarter] }))).toEqual([]);
});

test.each([{ eps: 1.1 }, { revenue: 100, net_income: 10 }])(
  'lists a quarter with only %j',
  (figures) => {
    const statements = [{ year: 2026, quarter: 1, ...figures }];

    expect(listQuarterResults(createHistory({ statements }))).toHaveLength(1);
  },
);

test('lists the last 12 quarters', () => {
  const statements = [2022, 2023, 2024, 2025].flatMap((year) =>
    [1, 2, 3, 4].map((quarter) => ({ year, quarter, eps: 1 })),
  );

  expect(listQuarterResults(createHistory({ statements }))[0]).toMatchObject({
    year: 2023,
    quarter: 1,
  });
});

test('lists the last 24 months', () => {
  const revenues = [2024, 2025, 2026].flatMap(listMonths).map((month) => ({ month, revenue: 100 }));

  expect(listRevenueMonths(createHistory({ revenues }))[0].month).toBe('2025-01');
});

test('gives each month its own growth', () => {
  const revenues = [
    { month: '2025-12', revenue: 100 },
    { month: '2026-01', revenue: 110 },
    { month: '2026-02', revenue: 99 },
  ];

  expect(
    listRevenueMonths(createHistory({ revenues })).map((month) => month.revenue_mom_pct),
  ).toEqual([null, 10, -10]);
});

test("lists past dividends as paid and in today's shares", () => {
  const actions = [createAction('2026-07-24', 3, 1.2), createAction('2027-07-24', 4)];

  expect(listDividends(createHistory({ actions }))).toEqual([
    { ex_date: '2026-07-24', cash_dividend: 3, adjusted_cash_dividend: 2.5, stock_ratio: 0.2 },
  ]);
});

test('lists a dividend of cash and shares whose amounts are unknown', () => {
  const action = { ex_date: '2026-07-14', previous_close: 100, reference_price: 90 };

  expect(listDividends(createHistory({ actions: [action] }))).toMatchObject([
    { ex_date: '2026-07-14', cash_dividend: null, stock_ratio: null },
  ]);
});

test.each([
  [
    'cash on the last date of the history',
    createAction('2026-12-31', 3),
    { adjusted_cash_dividend: 3 },
  ],
  [
    'one share for three',
    { ...createAction('2026-07-24', 0, 4), shares_before: 3 },
    { stock_ratio: 0.333333 },
  ],
  ['an unknown amount', createAction('2026-07-24', null), { adjusted_cash_dividend: null }],
])('lists a dividend of %s', (_description, action, expectedDividend) => {
  expect(listDividends(createHistory({ actions: [action] }))).toMatchObject([expectedDividend]);
});

test.each([
  ['a capital reduction', 0.8],
  ['a subscription', 1],
])('does not list %s as a dividend', (_description, sharesAfter) => {
  const actions = [createAction('2026-07-24', 0, sharesAfter)];

  expect(listDividends(createHistory({ actions }))).toEqual([]);
});
