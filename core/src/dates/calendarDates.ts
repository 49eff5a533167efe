import type { DateTime } from 'luxon';
import { DAY_MS } from './durations';

const FIRST_MONDAY = '1970-01-05';
const SATURDAY = 6;
const SUNDAY = 0;

export function formatIsoDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) {
    throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  }
  return date;
}

/**
 * Adds a duration to a `YYYY-MM-DD` date. Negative amounts subtract, and a month after January 31 is
 * the last day of February. Indicators call this in loops, for which Luxon is too slow.
 */
export function addToDate(date: string, { years = 0, months = 0, days = 0 }): string {
  const result = new Date(date);
  const dayOfMonth = result.getUTCDate();
  // Day 0 of the month after the target is the target's last day.
  result.setUTCFullYear(result.getUTCFullYear() + years, result.getUTCMonth() + months + 1, 0);
  result.setUTCDate(Math.min(dayOfMonth, result.getUTCDate()) + days);
  return result.toISOString().slice(0, -'T00:00:00.000Z'.length);
}

export function isWeekend(date: string): boolean {
  return [SATURDAY, SUNDAY].includes(new Date(date).getUTCDay());
}

/** Returns the number of days from `fromDate` to `toDate`, which is negative if that is earlier. */
export function countDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Counts from the first Monday of 1970, so that a multiple of 7 is a Monday. */
export function countDaysSinceFirstMonday(date: string): number {
  return countDays(FIRST_MONDAY, date);
}

export function getYear(date: string): number {
  return Number(date.slice(0, 'YYYY'.length));
}

/** `2026-09-11` → `2026-09`. */
export function getYearMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Adds `monthCount` to a `YYYY-MM` month. A negative count subtracts. */
export function addToYearMonth(yearMonth: string, monthCount: number): string {
  return getYearMonth(addToDate(`${yearMonth}-01`, { months: monthCount }));
}
