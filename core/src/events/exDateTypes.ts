import Big from 'big.js';
import type { ExDateTerms } from '../markets/dayPrices';
import { isFundCode } from '../markets/taiwanCodes';
import { getActionFactor, type ShareAction } from '../quotes/splitAdjustment';

export type ExDateType = 'ex_dividend' | 'ex_rights';

type ExDateAction = ExDateTerms & ShareAction & { symbol: string };

/** Returns the free shares for each share held, or null if the share ratio is unknown. */
export function calculateStockDividendRatio(terms: ExDateTerms): number | null {
  const { shares_before, shares_after } = terms;
  if (!shares_before || !shares_after) return null;
  return new Big(shares_after).div(shares_before).minus(1).toNumber();
}

/**
 * Returns the calendar events that a corporate action is. A capital reduction, a reverse split and
 * a fund's split distribute nothing, so they are none.
 */
export function listExDateTypes(action: ExDateAction): ExDateType[] {
  if (getActionFactor(action) > 1) return [];

  const cashDividend = action.cash_dividend ?? null;
  if (isFundCode(action.symbol)) return cashDividend === 0 ? [] : ['ex_dividend'];
  if (cashDividend === 0) return ['ex_rights'];

  const newShareRatio = action.subscription_ratio || calculateStockDividendRatio(action);
  if (newShareRatio) return cashDividend ? ['ex_dividend', 'ex_rights'] : ['ex_rights'];
  // TWSE reports a distribution of both cash and shares without either amount.
  const isUndivided = cashDividend === null && newShareRatio === null;
  return isUndivided ? ['ex_dividend', 'ex_rights'] : ['ex_dividend'];
}
