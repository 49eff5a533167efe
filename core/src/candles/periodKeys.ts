import { countDaysSinceFirstMonday, getYearMonth } from '../dates/calendarDates';
import { DAYS_PER_WEEK } from '../dates/durations';
import type { CandlePeriod } from './candleSchemas';

/** Returns a key that the dates of one candle share. A week runs from Monday to Sunday. */
export function getPeriodKey(date: string, period: CandlePeriod): string {
  switch (period) {
    case 'day':
      return date;
    case 'week':
      return String(Math.floor(countDaysSinceFirstMonday(date) / DAYS_PER_WEEK));
    case 'month':
      return getYearMonth(date);
  }
}
