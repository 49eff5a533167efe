import { addToDate, getYear } from '@hongpan/core/dates/calendarDates';
import { marketSchema, type Market } from '@hongpan/core/markets/marketSchemas';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { requireEntry } from './collections';

// The extra days give the 5Y chart a close before its range.
const HISTORY_START_OFFSET = { years: -5, days: -21 };

/** The dates that the sample data covers, which end at `time`. */
export interface Timeline {
  /** Epoch milliseconds. */
  time: number;
  /** The date in Taipei. No market's latest session is later. */
  today: string;
  year: number;
  /** The date of the latest session that has closed in Taiwan. */
  latestCloseDate: string;
  /** Every calendar date through today, oldest first. */
  dates: string[];
  /** Returns the dates of the sessions that have opened, oldest first. */
  listTradingDates(market: Market): string[];
  /** Returns Taiwan's first trading date on or after `date`. */
  rollToTradingDate(date: string): string;
}

export function createTimeline(calendar: TradingCalendar, time: number): Timeline {
  const today = getTradingDate('TWSE', time);
  const dates: string[] = [];
  const firstDate = addToDate(today, HISTORY_START_OFFSET);
  for (let date = firstDate; date <= today; date = addToDate(date, { days: 1 })) dates.push(date);

  const tradingDatesByMarket = new Map<string, string[]>();
  for (const market of marketSchema.options) {
    const latestDate = calendar.getLatestTradingDate(market, time);
    tradingDatesByMarket.set(
      market,
      dates.filter((date) => date <= latestDate && calendar.isTradingDay(market, date)),
    );
  }

  return {
    time,
    today,
    year: getYear(today),
    latestCloseDate: calendar.getLatestCloseDate('TWSE', time),
    dates,
    listTradingDates: (market) => requireEntry(tradingDatesByMarket, market),
    rollToTradingDate: (date) =>
      calendar.isTradingDay('TWSE', date) ? date : calendar.getNextTradingDate('TWSE', date),
  };
}
