import { DateTime } from 'luxon';

const DAY_MS = 86_400_000;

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
