import { countDays } from '../dates/calendarDates';

// Longer than the Lunar New Year closure. A wider gap means that prices are missing.
const MAX_GAP_DAYS = 14;

/** True if prices from `dates` are close enough in time to go into one figure. */
export function canCombinePrices(dates: readonly string[]): boolean {
  return dates.every((fromDate) =>
    dates.every((toDate) => countDays(fromDate, toDate) <= MAX_GAP_DAYS),
  );
}
