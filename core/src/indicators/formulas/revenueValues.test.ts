import { expect, test } from 'vitest';
import { calculateRevenueValues } from './revenueValues';

const revenues = [
  { month: '2025-01', revenue: 100 },
  { month: '2025-02', revenue: 100 },
  { month: '2026-01', revenue: 120 },
  { month: '2026-02', revenue: 150 },
];

test('compares the latest month with the month before and with last year', () => {
  expect(calculateRevenueValues(revenues)).toEqual({
    revenue_mom_pct: 25,
    revenue_yoy_pct: 50,
    revenue_ytd_yoy_pct: 35,
  });
});

test('does not take an older month for a missing one', () => {
  expect(calculateRevenueValues(revenues.filter(({ month }) => month !== '2026-01'))).toEqual({
    revenue_mom_pct: null,
    revenue_yoy_pct: 50,
    revenue_ytd_yoy_pct: null,
  });
});

test('published year-to-date revenue needs none of the earlier months', () => {
  const revenues = [
    { month: '2025-08', revenue: 100, revenue_ytd: 800 },
    { month: '2026-08', revenue: 150, revenue_ytd: 1000 },
  ];

  expect(calculateRevenueValues(revenues).revenue_ytd_yoy_pct).toBe(25);
});
