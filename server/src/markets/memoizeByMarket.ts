import type { Market } from '@hongpan/core/markets/marketSchemas';
import { getTradingSession } from '@hongpan/core/markets/tradingHours';
import { LRUCache } from 'lru-cache';

const MAX_RESULT_COUNT = 5_000;

/** Caches a calendar lookup, whose time zone arithmetic costs more than storing a tick does. */
export function memoizeByMarket<Input extends string | number, Result extends NonNullable<unknown>>(
  calculate: (market: Market, input: Input) => Result,
): (market: Market, input: Input) => Result {
  const results = new LRUCache<string, Result>({ max: MAX_RESULT_COUNT });
  return (market, input) => {
    const key = `${market} ${input}`;
    const result = results.get(key) ?? calculate(market, input);
    results.set(key, result);
    return result;
  };
}

export const getCachedSession = memoizeByMarket(getTradingSession);
