import { countDaysSinceFirstMonday, getYearMonth } from '../dates/calendarDates';
import { DAYS_PER_WEEK } from '../dates/durations';
import type { CandlePeriod } from './candleSchemas';

/** The most days, and so the most sessions, that one candle covers. */
export const MAX_PERIOD_DAYS: Record<CandlePeriod, number> = { day: 1, week: 7, month: 31 };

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
