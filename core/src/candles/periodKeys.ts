import { countDays } from '../dates/calendarDates';
import type { CandlePeriod } from './candleSchemas';

const FIRST_MONDAY = '1970-01-05';

/** Returns a key that the dates of one candle share. A week runs from Monday to Sunday. */
export function getPeriodKey(date: string, period: CandlePeriod): string {
  switch (period) {
    case 'day':
      return date;
    case 'week':
      return String(Math.floor(countDays(FIRST_MONDAY, date) / 7));
    case 'month':
      return date.slice(0, 'YYYY-MM'.length);
  }
}
