import type { Quote } from '../quotes/quoteSchemas';
import { addIndicators, type ChartCandle } from './candleIndicators';
import type { CandlePeriod } from './candleSchemas';

// Earlier candles weigh less than a millionth in any indicator, so a tick does not reread them.
const INDICATOR_LOOKBACK_COUNT = 220;

/**
 * Updates the last candle and its indicators from `quote`, if that is from its last session.
 * `lastSessionVolume` is what that session has contributed to the candle's volume so far.
 */
export function updateLastCandle(
  candles: ChartCandle[],
  period: CandlePeriod,
  lastSessionVolume: number | null,
  quote: Quote,
): ChartCandle[] {
  const candle = candles.at(-1);
  if (candle?.date !== quote.trading_date) return candles;

  const earlierVolume = (candle.volume ?? 0) - (lastSessionVolume ?? 0);
  const liveCandle = {
    ...candle,
    high: Math.max(candle.high, quote.high ?? quote.last),
    low: Math.min(candle.low, quote.low ?? quote.last),
    close: quote.last,
    volume: quote.volume === null ? candle.volume : earlierVolume + quote.volume,
  };
  const recentCandles = [...candles.slice(-INDICATOR_LOOKBACK_COUNT, -1), liveCandle];
  return [...candles.slice(0, -1), ...addIndicators(recentCandles, period).slice(-1)];
}
