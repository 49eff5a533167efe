import { adjustPrice, getAdjustmentFactor, type ShareAction } from '../quotes/splitAdjustment';
import { calculatePosition } from '../watchlists/holdingProfit';
import type { Holding } from '../watchlists/watchlistSchemas';

/** Returns the cost of one share as of `asOfDate`, or null without holdings. */
export function calculateAdjustedAverageCost(
  holdings: readonly Holding[],
  actions: readonly ShareAction[],
  asOfDate: string,
): number | null {
  if (holdings.length === 0) return null;

  const purchases = holdings.map(({ shares, cost_price, bought_on }) => {
    const factor = getAdjustmentFactor(actions, bought_on, asOfDate);
    return { shares: shares / factor, cost_price: adjustPrice(cost_price, factor) };
  });
  return calculatePosition(purchases).averageCost;
}
