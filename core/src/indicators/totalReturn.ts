import { getActionFactor } from '../quotes/splitAdjustment';
import { isCashUnknown, type DividendAction } from './dividends';

/** An unadjusted close. */
export interface DatedClose {
  date: string;
  close: number;
}

/** Returns what one share is worth at `price` after `actions`, cash dividends included. */
function calculateShareValue(actions: readonly DividendAction[], price: number): number {
  let shareCount = 1;
  let cash = 0;
  for (const action of actions) {
    const factor = getActionFactor(action);
    // A factor taken from the exchange's reference price already makes up for the cash.
    const isCashInFactor = !action.shares_after && factor !== 1;
    if (!isCashInFactor) cash += shareCount * (action.cash_dividend ?? 0);
    shareCount /= factor;
  }
  return shareCount * price + cash;
}

/** Returns the growth of a holding from each close to the next: 1.02 for a gain of 2%. */
export function calculateGrowthFactors(
  closes: readonly DatedClose[],
  actions: readonly DividendAction[],
): number[] {
  return closes.flatMap(({ date, close }, index) => {
    const previous = closes[index - 1];
    if (!previous) return [];

    const actionsSince = actions.filter(
      ({ ex_date }) => previous.date < ex_date && ex_date <= date,
    );
    return calculateShareValue(actionsSince, close) / previous.close;
  });
}

/**
 * Returns the return in percent from the last close on or before `startDate` to the latest close,
 * with each dividend reinvested at the first close from its ex-date. `closes` and `actions` are
 * oldest first. Returns null if `closes` does not reach both sides of `startDate`, or if a
 * dividend of the period has no amount, and no price factor that includes it.
 */
export function calculateTotalReturn(
  closes: readonly DatedClose[],
  actions: readonly DividendAction[],
  startDate: string,
): number | null {
  const startIndex = closes.findIndex(({ date }) => date > startDate) - 1;
  if (startIndex < 0) return null;

  const firstDate = closes[startIndex]?.date ?? startDate;
  const lastDate = closes.at(-1)?.date ?? startDate;
  const hasUnknownDividend = actions
    .filter(({ ex_date }) => firstDate < ex_date && ex_date <= lastDate)
    .some((action) => isCashUnknown(action) && getActionFactor(action) === 1);
  if (hasUnknownDividend) return null;

  const factors = calculateGrowthFactors(closes.slice(startIndex), actions);
  return (factors.reduce((product, factor) => product * factor, 1) - 1) * 100;
}
