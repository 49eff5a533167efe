import { roundToSignificantDigits } from '../numbers/rounding';
import type { Bar } from './barSchemas';

// Enough for any price, and few enough to drop the noise of binary arithmetic.
const SIGNIFICANT_DIGIT_COUNT = 10;

/** The columns of a corporate action that tell how it changes the price of one share. */
export interface ShareAction {
  ex_date: string;
  shares_before?: number | null;
  shares_after?: number | null;
  previous_close?: number | null;
  reference_price?: number | null;
}

export type DatedBar = Omit<Bar, 'ts'> & { date: string };

/**
 * Returns the factor that converts a price from before `action` to one after it: 0.25 for a split
 * of 1 into 4, and 1 for a cash dividend. Where the share ratio is unknown, the exchange's reference
 * price ÷ previous close stands in. Where that is unknown too, the factor is 1.
 */
export function getActionFactor(action: ShareAction): number {
  const { shares_before, shares_after, reference_price, previous_close } = action;
  if (shares_before && shares_after) return shares_before / shares_after;
  if (reference_price && previous_close) return reference_price / previous_close;
  return 1;
}

/** Returns the factor that restates a per-share amount of `date` in the shares of `asOfDate`. */
export function getAdjustmentFactor(
  actions: readonly ShareAction[],
  date: string,
  asOfDate: string,
): number {
  return actions
    .filter(({ ex_date }) => date < ex_date && ex_date <= asOfDate)
    .reduce((factor, action) => factor * getActionFactor(action), 1);
}

export function adjustPrice(price: number, factor: number): number {
  return roundToSignificantDigits(price * factor, SIGNIFICANT_DIGIT_COUNT);
}

/** Restates `bars` in the shares of `asOfDate`. A later action changes nothing. */
export function adjustBars<Source extends DatedBar>(
  bars: readonly Source[],
  actions: readonly ShareAction[],
  asOfDate: string,
): Source[] {
  const splits = actions.filter((action) => getActionFactor(action) !== 1);
  return bars.map((bar) => {
    const factor = getAdjustmentFactor(splits, bar.date, asOfDate);
    if (factor === 1) return bar;
    return {
      ...bar,
      open: adjustPrice(bar.open, factor),
      high: adjustPrice(bar.high, factor),
      low: adjustPrice(bar.low, factor),
      close: adjustPrice(bar.close, factor),
      volume: bar.volume === null ? null : Math.round(bar.volume / factor),
    };
  });
}
