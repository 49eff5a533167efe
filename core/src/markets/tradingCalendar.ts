import { addToDate, countDays, isWeekend } from '../dates/calendarDates';
import type { Market, MarketState } from './marketSchemas';
import { getTradingDate, getTradingSession } from './tradingHours';

export interface MarketClosure {
  market: Market;
  date: string;
}

// Exchanges of one country close together, so a closure of either applies to both.
const CALENDAR_ALIASES: Partial<Record<Market, Market>> = { TPEX: 'TWSE', SZSE: 'SSE' };

function createClosureKey(market: Market, date: string): string {
  return `${CALENDAR_ALIASES[market] ?? market} ${date}`;
}

/** Combines the scheduled hours with closures. Times are epoch milliseconds. */
export class TradingCalendar {
  private readonly closureKeys: Set<string>;

  constructor(closures: readonly MarketClosure[]) {
    this.closureKeys = new Set(closures.map(({ market, date }) => createClosureKey(market, date)));
  }

  isTradingDay(market: Market, date: string): boolean {
    if (market === 'CRYPTO') return true;
    return !isWeekend(date) && !this.closureKeys.has(createClosureKey(market, date));
  }

  getMarketState(market: Market, time: number): MarketState {
    const date = getTradingDate(market, time);
    if (!this.isTradingDay(market, date)) return 'holiday';

    const { openTime, closeTime, lunchBreak } = getTradingSession(market, date);
    if (time < openTime) return 'pre_open';
    if (time > closeTime) return 'closed';
    if (lunchBreak && time > lunchBreak.startTime && time < lunchBreak.endTime) return 'break';
    return 'open';
  }

  getPreviousTradingDate(market: Market, date: string): string {
    return this.findTradingDate(market, date, -1);
  }

  getNextTradingDate(market: Market, date: string): string {
    return this.findTradingDate(market, date, 1);
  }

  /** True if no trading day lies between the two dates. */
  areConsecutiveSessions(market: Market, earlierDate: string, laterDate: string): boolean {
    if (countDays(earlierDate, laterDate) === 1) return true;
    return this.getNextTradingDate(market, earlierDate) >= laterDate;
  }

  /** Returns the date of the most recent session that has opened by `time`. */
  getLatestTradingDate(market: Market, time: number): string {
    const date = getTradingDate(market, time);
    const state = this.getMarketState(market, time);
    const hasOpened = state !== 'holiday' && state !== 'pre_open';
    return hasOpened ? date : this.getPreviousTradingDate(market, date);
  }

  /** Returns the date of the most recent session that has closed by `time`. */
  getLatestCloseDate(market: Market, time: number): string {
    const date = getTradingDate(market, time);
    const hasClosed = this.getMarketState(market, time) === 'closed';
    return hasClosed ? date : this.getPreviousTradingDate(market, date);
  }

  private findTradingDate(market: Market, startDate: string, stepDays: 1 | -1): string {
    let date = addToDate(startDate, { days: stepDays });
    while (!this.isTradingDay(market, date)) {
      date = addToDate(date, { days: stepDays });
    }
    return date;
  }
}
