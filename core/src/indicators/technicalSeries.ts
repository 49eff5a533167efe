import type { Bar } from '../quotes/barSchemas';
import { calculateMean } from './arithmetic';

// Every series aligns with its input by index, and is null until it has enough bars.

const KD_PERIOD = 9;
const MACD_PERIODS = { fast: 12, slow: 26, signal: 9 };
const OSCILLATOR_MIDPOINT = 50;

export type PriceRange = Pick<Bar, 'high' | 'low' | 'close'>;

export interface KdPoint {
  k: number;
  d: number;
}

export interface MacdPoint {
  /** The fast average less the slow one, which Taiwanese charts label DIF. */
  macd: number;
  signal: number;
  histogram: number;
}

export function calculateMovingAverage(prices: readonly number[], period: number) {
  return prices.map((_, index) =>
    index < period - 1 ? null : calculateMean(prices.slice(index + 1 - period, index + 1)),
  );
}

/** Returns a function that adds a value and returns the average, which starts at the first value. */
function createExponentialAverage(period: number): (value: number) => number {
  const weight = 2 / (period + 1);
  let average: number | undefined;
  return (value) => {
    average = value * weight + (average ?? value) * (1 - weight);
    return average;
  };
}

/** Returns RSI with Wilder smoothing. It is 50 until the price has moved. */
export function calculateRsi(prices: readonly number[], period = 14): (number | null)[] {
  let averageGain = 0;
  let averageLoss = 0;
  return prices.map((price, index) => {
    const previousPrice = prices[index - 1];
    if (previousPrice === undefined) return null;

    // Over the first `period` changes, this gives their simple mean.
    const changeCount = Math.min(index, period);
    averageGain += (Math.max(price - previousPrice, 0) - averageGain) / changeCount;
    averageLoss += (Math.max(previousPrice - price, 0) - averageLoss) / changeCount;
    if (index < period) return null;

    const averageMove = averageGain + averageLoss;
    return averageMove === 0 ? OSCILLATOR_MIDPOINT : 100 * (averageGain / averageMove);
  });
}

/** Returns Taiwan's KD(9,3,3), which smooths by thirds from 50 instead of averaging three bars. */
export function calculateKd(bars: readonly PriceRange[]): (KdPoint | null)[] {
  let k = OSCILLATOR_MIDPOINT;
  let d = OSCILLATOR_MIDPOINT;
  return bars.map(({ close }, index) => {
    if (index < KD_PERIOD - 1) return null;

    const periodBars = bars.slice(index + 1 - KD_PERIOD, index + 1);
    const low = Math.min(...periodBars.map((bar) => bar.low));
    const high = Math.max(...periodBars.map((bar) => bar.high));
    const rawValue = high === low ? OSCILLATOR_MIDPOINT : (100 * (close - low)) / (high - low);
    k = (2 * k + rawValue) / 3;
    d = (2 * d + k) / 3;
    return { k, d };
  });
}

/** Returns MACD(12,26,9) of the weighted close, (high + low + 2 × close) ÷ 4, as in Taiwan. */
export function calculateMacd(bars: readonly PriceRange[]): (MacdPoint | null)[] {
  const addToFastAverage = createExponentialAverage(MACD_PERIODS.fast);
  const addToSlowAverage = createExponentialAverage(MACD_PERIODS.slow);
  const addToSignalAverage = createExponentialAverage(MACD_PERIODS.signal);
  return bars.map(({ high, low, close }, index) => {
    const weightedClose = (high + low + 2 * close) / 4;
    const macd = addToFastAverage(weightedClose) - addToSlowAverage(weightedClose);
    if (index < MACD_PERIODS.slow - 1) return null;

    const signal = addToSignalAverage(macd);
    return { macd, signal, histogram: macd - signal };
  });
}
