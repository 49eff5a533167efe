import { countDays } from '../dates/calendarDates';

// Longer than the Lunar New Year closure. A wider gap means that prices are missing.
const MAX_GAP_DAYS = 14;

// Sessions average 1.5 days apart, and a thinly traded stock skips some.
const MAX_MEAN_INTERVAL_DAYS = 2;

/** True if prices from `dates` are close enough in time to go into one figure. */
export function canCombinePrices(dates: readonly string[]): boolean {
  return dates.every((fromDate) =>
    dates.every((toDate) => countDays(fromDate, toDate) <= MAX_GAP_DAYS),
  );
}

/** Returns the last of `bars`, back to a gap or to where they are too sparse to count as daily. */
export function selectDailyRun<Bar extends { date: string }>(bars: readonly Bar[]): Bar[] {
  const newestFirst = [...bars].reverse();
  const endIndex = newestFirst.findIndex(({ date }, index) => {
    const gapDays = countDays(date, newestFirst[index - 1]?.date ?? date);
    const ageDays = countDays(date, newestFirst[0]?.date ?? date);
    return gapDays > MAX_GAP_DAYS || ageDays > MAX_GAP_DAYS + index * MAX_MEAN_INTERVAL_DAYS;
  });
  return endIndex === -1 ? [...bars] : bars.slice(-endIndex);
}

/**
 * Returns the day that a ranking of `quotes` describes, since figures of different days do not
 * compare. It is their median date, so that a few newer quotes do not empty the ranking.
 */
export function getRankingDate(quotes: readonly { trading_date: string }[]): string | undefined {
  const dates = quotes.map((quote) => quote.trading_date).sort();
  return dates[Math.floor(dates.length / 2)];
}
