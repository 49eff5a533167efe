import { countDaysSinceFirstMonday } from '@hongpan/core/dates/calendarDates';
import { DAYS_PER_WEEK, MINUTE_MS, truncateToMinute } from '@hongpan/core/dates/durations';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { Bar, ChartRange } from '@hongpan/core/quotes/barSchemas';
import type { DatedBar } from '@hongpan/core/quotes/splitAdjustment';
import { getCachedSession } from '../markets/memoizeByMarket';
import type { MinuteBar } from './barTables';
import { mergeBars } from './mergeBars';

// The phone's crosshair lags on a chart with many more points.
const MAX_BAR_COUNT = 300;

// Each divides 30 minutes, so a bar starts at every market's open. Five whole days fit the longest.
const SHORTER_INTERVALS_MINUTES = [1, 2, 5, 10, 15];
const LONGEST_INTERVAL_MINUTES = 30;

export interface ChartSeries {
  bars: Bar[];
  interval_minutes: number | null;
}

/** Merges at the shortest interval that fits whole sessions, so that it holds as a day goes on. */
export function createIntradaySeries(minuteBars: MinuteBar[], market: Market): ChartSeries {
  const dates = [...new Set(minuteBars.map((bar) => bar.date))];
  const sessionMinutes = sumValues(dates.map((date) => countSessionMinutes(market, date)));

  for (const intervalMinutes of SHORTER_INTERVALS_MINUTES) {
    if (sessionMinutes / intervalMinutes > MAX_BAR_COUNT) continue;
    // Ticks outside the session add bars, so the actual count is checked too.
    const series = mergeMinuteBars(minuteBars, intervalMinutes);
    if (series.bars.length <= MAX_BAR_COUNT) return series;
  }
  return mergeMinuteBars(minuteBars, LONGEST_INTERVAL_MINUTES);
}

/** 5Y is weekly. A year of a market that trades every day has bars of two days. */
export function createDailySeries(
  dailyBars: DatedBar[],
  market: Market,
  range: ChartRange,
): ChartSeries {
  const intervalDays = range === '5Y' ? DAYS_PER_WEEK : Math.ceil(dailyBars.length / MAX_BAR_COUNT);
  const timedBars = dailyBars.map((bar) => ({
    ...bar,
    ts: new Date(getCachedSession(market, bar.date).closeTime).toISOString(),
  }));
  const bars = mergeBars(timedBars, ({ date }) =>
    Math.floor(countDaysSinceFirstMonday(date) / intervalDays),
  );
  return { bars, interval_minutes: null };
}

function mergeMinuteBars(minuteBars: MinuteBar[], intervalMinutes: number): ChartSeries {
  const alignedBars = minuteBars.map((bar) => ({
    ...bar,
    ts: new Date(truncateToMinute(Date.parse(bar.ts), intervalMinutes)).toISOString(),
  }));
  return { bars: mergeBars(alignedBars, (bar) => bar.ts), interval_minutes: intervalMinutes };
}

function countSessionMinutes(market: Market, date: string): number {
  const { openTime, closeTime, lunchBreak } = getCachedSession(market, date);
  const breakMs = lunchBreak ? lunchBreak.endTime - lunchBreak.startTime : 0;
  return (closeTime - openTime - breakMs) / MINUTE_MS;
}
