import { MINUTE_MS } from '@hongpan/core/dates/durations';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { getTradingSession } from '@hongpan/core/markets/tradingHours';

/** Returns the start of each trading minute of a session, in epoch milliseconds. */
export function listSessionMinutes(market: Market, date: string): number[] {
  const { openTime, closeTime, lunchBreak } = getTradingSession(market, date);
  const times: number[] = [];
  for (let time = openTime; time < closeTime; time += MINUTE_MS) {
    const isLunchBreak = lunchBreak && time >= lunchBreak.startTime && time < lunchBreak.endTime;
    if (!isLunchBreak) times.push(time);
  }
  return times;
}

/** Keeps every nth item, starting with the first, so that at most `maxCount` remain. */
export function downsampleItems<Item>(items: Item[], maxCount: number): Item[] {
  const step = Math.ceil(items.length / maxCount);
  return items.filter((_, index) => index % step === 0);
}
