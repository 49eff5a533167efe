import { countDays } from '../dates/calendarDates';

// Longer than the Lunar New Year closure. A wider gap means that prices are missing.
const MAX_GAP_DAYS = 14;

/** True if prices from `dates` are close enough in time to go into one figure. */
export function canCombinePrices(dates: readonly string[]): boolean {
  return dates.every((fromDate) =>
    dates.every((toDate) => countDays(fromDate, toDate) <= MAX_GAP_DAYS),
  );
}

/**
 * Returns the day that a ranking of `quotes` describes, since figures of different days do not
 * compare. It is their median date, so that a few newer quotes do not empty the ranking.
 */
export function getRankingDate(quotes: readonly { trading_date: string }[]): string | undefined {
  const dates = quotes.map((quote) => quote.trading_date).sort();
  return dates[Math.floor(dates.length / 2)];
}
