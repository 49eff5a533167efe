import Big from 'big.js';
import type { Quote } from '../quotes/quoteSchemas';
import type { AlertRule, AlertType } from './alertSchemas';

export type AlertCondition = Pick<AlertRule, 'type' | 'value'>;

export interface ActiveAlert extends AlertCondition {
  /** True for a price alert that fired on an earlier day and has not been saved since. */
  needs_crossing: boolean;
}

export interface PriceMove {
  /** Null for a symbol's first tick. */
  previous_last: number | null;
  last: number;
}

export function isPercentType(type: AlertType): boolean {
  return type === 'pct_up' || type === 'pct_down';
}

function isUpwardType(type: AlertType): boolean {
  return type === 'above' || type === 'pct_up';
}

/** Returns the price that meets the condition; null for a percentage without `referencePrice`. */
export function calculateTargetPrice(
  { type, value }: AlertCondition,
  referencePrice: number | null,
): number | null {
  if (!isPercentType(type)) return value;
  if (!referencePrice) return null;

  const percent = new Big(100).plus(isUpwardType(type) ? value : -value);
  return percent.times(referencePrice).times(0.01).toNumber();
}

function isTargetReached(type: AlertType, targetPrice: number, price: number): boolean {
  return isUpwardType(type) ? price >= targetPrice : price <= targetPrice;
}

export function isConditionMet(
  condition: AlertCondition,
  quote: Pick<Quote, 'last' | 'reference_price'>,
): boolean {
  const targetPrice = calculateTargetPrice(condition, quote.reference_price);
  return targetPrice !== null && isTargetReached(condition.type, targetPrice, quote.last);
}

/** Returns the first of `ticks` that fires `alert`. The ticks share `referencePrice`. */
export function findFiringTick<Tick extends PriceMove>(
  alert: ActiveAlert,
  ticks: readonly Tick[],
  referencePrice: number | null,
): Tick | undefined {
  const targetPrice = calculateTargetPrice(alert, referencePrice);
  if (targetPrice === null) return undefined;

  return ticks.find(({ previous_last, last }) => {
    if (!isTargetReached(alert.type, targetPrice, last)) return false;
    if (!alert.needs_crossing) return true;
    return previous_last !== null && !isTargetReached(alert.type, targetPrice, previous_last);
  });
}
