import { getYear } from '../../dates/calendarDates';
import { MONTHS_PER_YEAR } from '../../dates/durations';
import { calculateGrowthPercent, calculateSum, isKnown } from '../arithmetic';
import type { MonthlyRevenue } from '../stockHistory';

function getMonthIndex(month: string): number {
  return getYear(month) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

/** Returns the revenue growth of `month`, by default the last of `revenues`. */
export function calculateRevenueValues(
  revenues: readonly MonthlyRevenue[],
  month = revenues.at(-1)?.month,
) {
  if (!month) return { revenue_mom_pct: null, revenue_yoy_pct: null, revenue_ytd_yoy_pct: null };

  const revenuesByIndex = new Map(revenues.map((row) => [getMonthIndex(row.month), row.revenue]));
  const index = getMonthIndex(month);
  const revenue = revenuesByIndex.get(index);

  function sumYearToDate(endIndex: number): number | null {
    const publishedSum = revenues.find((row) => getMonthIndex(row.month) === endIndex)?.revenue_ytd;
    if (isKnown(publishedSum)) return publishedSum;

    const length = (endIndex % MONTHS_PER_YEAR) + 1;
    return calculateSum(
      Array.from({ length }, (_, offset) => revenuesByIndex.get(endIndex - offset)),
    );
  }

  return {
    revenue_mom_pct: calculateGrowthPercent(revenue, revenuesByIndex.get(index - 1)),
    revenue_yoy_pct: calculateGrowthPercent(revenue, revenuesByIndex.get(index - MONTHS_PER_YEAR)),
    revenue_ytd_yoy_pct: calculateGrowthPercent(
      sumYearToDate(index),
      sumYearToDate(index - MONTHS_PER_YEAR),
    ),
  };
}
