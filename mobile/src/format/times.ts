import { DAY_MS } from '@hongpan/core/dates/durations';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { getTimeZone } from '@hongpan/core/markets/tradingHours';
import { DateTime } from 'luxon';
import { MISSING_VALUE } from './numbers';

// Times are epoch milliseconds. Both languages write dates and times with the same digits.

export const DEVICE_TIME_ZONE = 'system';

const HALF_YEAR_MS = 183 * DAY_MS;

const CONTINUOUS_MARKETS: Market[] = ['FX', 'COMMODITY', 'CRYPTO'];

/** An exchange's times are shown in its own zone, and a 24-hour market's in the device's. */
export function getDisplayTimeZone(market: Market): string {
  return CONTINUOUS_MARKETS.includes(market) ? DEVICE_TIME_ZONE : getTimeZone(market);
}

/** `pattern` takes Luxon's tokens, such as `MM/dd HH:mm`. */
export function formatTime(time: number, timeZone: string, pattern: string): string {
  return DateTime.fromMillis(time, { zone: timeZone, locale: 'en-US' }).toFormat(pattern);
}

/**
 * Returns `HH:mm`, preceded by the date unless `time` is on the same day as `currentTime`. A time
 * that is old enough for its year to be in doubt is shown as a full date instead.
 */
export function formatTimestamp(time: number, currentTime: number, timeZone: string): string {
  if (currentTime - time > HALF_YEAR_MS) return formatTime(time, timeZone, 'yyyy/MM/dd');

  const isToday =
    formatTime(time, timeZone, 'yyyyMMdd') === formatTime(currentTime, timeZone, 'yyyyMMdd');
  return formatTime(time, timeZone, isToday ? 'HH:mm' : 'MM/dd HH:mm');
}

/** Returns an offset such as `UTC-5`, or null if `timeZone` agrees with the device at `time`. */
export function formatForeignOffset(time: number, timeZone: string): string | null {
  const offset = formatTime(time, timeZone, 'Z');
  return offset === formatTime(time, DEVICE_TIME_ZONE, 'Z') ? null : `UTC${offset}`;
}

/** `2026-09-11` → `2026/09/11`, in any time zone. */
export function formatDate(date: string | null | undefined): string {
  return date ? date.replaceAll('-', '/') : MISSING_VALUE;
}

/** `formatTimestamp` by the device's own clock and time zone. */
export function formatDeviceTimestamp(time: number): string {
  return formatTimestamp(time, Date.now(), DEVICE_TIME_ZONE);
}
