import {
  calculateKd,
  calculateMacd,
  calculateMovingAverage,
  calculateRsi,
} from '../indicators/technicalSeries';
import type { Candle } from './candleSchemas';

export type CandleIndicatorKey =
  'ma5' | 'ma20' | 'ma60' | 'k' | 'd' | 'rsi' | 'macd' | 'signal' | 'histogram';

/** An indicator is null until it has enough candles. */
export type ChartCandle = Candle & Record<CandleIndicatorKey, number | null>;

/** `candles` are oldest first. */
export function addIndicators(candles: readonly Candle[]): ChartCandle[] {
  const closes = candles.map((candle) => candle.close);
  const ma5Series = calculateMovingAverage(closes, 5);
  const ma20Series = calculateMovingAverage(closes, 20);
  const ma60Series = calculateMovingAverage(closes, 60);
  const kdSeries = calculateKd(candles);
  const rsiSeries = calculateRsi(closes);
  const macdSeries = calculateMacd(candles);

  return candles.map((candle, index) => ({
    ...candle,
    ma5: ma5Series[index] ?? null,
    ma20: ma20Series[index] ?? null,
    ma60: ma60Series[index] ?? null,
    k: kdSeries[index]?.k ?? null,
    d: kdSeries[index]?.d ?? null,
    rsi: rsiSeries[index] ?? null,
    macd: macdSeries[index]?.macd ?? null,
    signal: macdSeries[index]?.signal ?? null,
    histogram: macdSeries[index]?.histogram ?? null,
  }));
}
