import { getYear } from '@hongpan/core/dates/calendarDates';
import { calculateSum } from '@hongpan/core/indicators/arithmetic';
import type { Dividend } from '@hongpan/core/research/fundamentalsSchemas';

/** Sums the adjusted cash of each year of ex-dates. A year without a record is null. */
export function sumDividendsByYear(dividends: readonly Dividend[]) {
  const years = dividends.map(({ ex_date }) => getYear(ex_date));
  const firstYear = Math.min(...years);
  return Array.from({ length: Math.max(...years) - firstYear + 1 }, (_, offset) => {
    const year = String(firstYear + offset);
    const payments = dividends.filter(({ ex_date }) => ex_date.startsWith(year));
    const amounts = payments.map((payment) => payment.adjusted_cash_dividend);
    return { year, total: amounts.length > 0 ? calculateSum(amounts) : null };
  });
}
