import { DateTime } from 'luxon';
import { DAY_MS } from './durations';

const FIRST_MONDAY = '1970-01-05';

export function formatIsoDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) {
    throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  }
  return date;
}

/** Adds `duration` to a `YYYY-MM-DD` date. Negative amounts subtract. */
export function addToDate(
  date: string,
  duration: { years?: number; months?: number; days?: number },
): string {
  return formatIsoDate(DateTime.fromISO(date, { zone: 'utc' }).plus(duration));
}

export function isWeekend(date: string): boolean {
  return DateTime.fromISO(date, { zone: 'utc' }).weekday >= 6;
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
