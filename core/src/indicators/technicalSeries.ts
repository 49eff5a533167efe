import { EMA, MACD, RSI, SMA } from 'trading-signals';
import type { Bar } from '../quotes/barSchemas';

// Every series aligns with its input by index, and is null until it has enough bars.

const KD_PERIOD = 9;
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
  const average = new SMA(period);
  return prices.map((price) => average.add(price));
}

/** Returns RSI with Wilder smoothing. It is 50 until the price has moved. */
export function calculateRsi(prices: readonly number[], period = 14): (number | null)[] {
  const rsi = new RSI(period);
  let hasMoved = false;
  return prices.map((price) => {
    hasMoved ||= price !== prices[0];
    const value = rsi.add(price);
    return value === null || hasMoved ? value : OSCILLATOR_MIDPOINT;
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
  const macd = new MACD(new EMA(12), new EMA(26), new EMA(9));
  return bars.map(({ high, low, close }) => macd.add((high + low + 2 * close) / 4));
}
