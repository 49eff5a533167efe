import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { getCachedSession } from './memoizeByMarket';

/** The latest time at which the feed sent a current tick of an open market. */
export interface FeedActivity {
  market: Market;
  received_at: string;
  delayed: boolean;
}

const STALL_TIMEOUT_MS = 2 * MINUTE_MS;
/** A delayed feed sends the first tick of a session this long after the open. */
const MAX_FEED_DELAY_MS = 20 * MINUTE_MS;
/** Nothing trades during a closing auction. Korea's is the longest. */
const CLOSING_AUCTION_MS = 10 * MINUTE_MS;

/** A feed that was silent for the whole of the previous session counts as turned off, not stalled. */
export function isFeedStalled(
  { market, received_at, delayed }: FeedActivity,
  calendar: TradingCalendar,
  time: number,
): boolean {
  if (calendar.getMarketState(market, time) !== 'open') return false;

  const receivedTime = Date.parse(received_at);
  const date = getTradingDate(market, time);
  const previousDate = calendar.getPreviousTradingDate(market, date);
  if (getTradingDate(market, receivedTime) < previousDate) return false;

  const { openTime, closeTime, lunchBreak } = getCachedSession(market, date);
  const resumeTime = lunchBreak && time >= lunchBreak.endTime ? lunchBreak.endTime : openTime;
  const firstTickTime = resumeTime + (delayed ? MAX_FEED_DELAY_MS : 0);
  const silenceMs =
    Math.min(time, closeTime - CLOSING_AUCTION_MS) - Math.max(receivedTime, firstTickTime);
  return silenceMs > STALL_TIMEOUT_MS;
}
