import {
  calculateKd,
  calculateMacd,
  calculateMovingAverage,
  calculateRsi,
} from '../indicators/technicalSeries';
import { splitIntoRuns } from '../quotes/priceDates';
import type { Candle, CandlePeriod } from './candleSchemas';
import { MAX_PERIOD_DAYS } from './periodKeys';

export type CandleIndicatorKey =
  'ma5' | 'ma20' | 'ma60' | 'k' | 'd' | 'rsi' | 'macd' | 'signal' | 'histogram';

/** An indicator is null until it has enough candles. */
export type ChartCandle = Candle & Record<CandleIndicatorKey, number | null>;

/** `candles` are oldest first. Indicators span a holiday, and restart where prices are missing. */
export function addIndicators(candles: readonly Candle[], period: CandlePeriod): ChartCandle[] {
  return splitIntoRuns(candles, MAX_PERIOD_DAYS[period]).flatMap(addRunIndicators);
}

function addRunIndicators(candles: readonly Candle[]): ChartCandle[] {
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
