import { getTickSize } from '@hongpan/core/markets/tickSizes';
import { clampValue } from '@hongpan/core/numbers/clampValue';
import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import type { SampleInstrument } from '../instruments/sampleInstruments';

const TRADING_DAYS_PER_YEAR = 250;

// A tick is at most 0.5% of the price, so this move stays within the 10% limit after rounding.
const MAX_DAILY_MOVE = 0.097;

/** Returns the standard deviation of one session's return. */
export function getDailyVolatility(annualVolatility: number): number {
  return annualVolatility / Math.sqrt(TRADING_DAYS_PER_YEAR);
}

export function getPriceStep({ symbol, decimals }: SampleInstrument, price: number): number {
  return decimals === undefined ? getTickSize(symbol, price) : 10 ** -decimals;
}

/**
 * Returns the nearest price at which `instrument` can trade. The decimal arithmetic of
 * `roundToTick` would add many seconds to the millions of prices in the sample data.
 */
export function roundPrice(instrument: SampleInstrument, price: number): number {
  const step = getPriceStep(instrument, price);
  return roundToDecimals(Math.round(price / step) * step, instrument.decimals ?? 2);
}

/** Rounds `price`, and keeps it within the daily limits around `referencePrice`. */
export function constrainPrice(
  instrument: SampleInstrument,
  referencePrice: number,
  price: number,
): number {
  const maxMove = referencePrice * MAX_DAILY_MOVE;
  return roundPrice(
    instrument,
    clampValue(price, referencePrice - maxMove, referencePrice + maxMove),
  );
}
