import Big from 'big.js';
import type { Quote } from '../quotes/quoteSchemas';
import type { ActionHistories, CorporateAction } from './portfolioSchemas';

export function hasKnownRatio(action: CorporateAction): boolean {
  return action.shares_before !== null && action.shares_after !== null;
}

/** Returns what `shares` become on the ex-date. An unknown ratio is not guessed: it changes none. */
export function convertShares(shares: Big, { shares_before, shares_after }: CorporateAction): Big {
  return shares_before && shares_after ? shares.times(shares_after).div(shares_before) : shares;
}

/**
 * Returns the price of one of `today`'s shares. It differs from `quote.last` only if an action took
 * effect after the quote, as between midnight and the open of an ex-date.
 */
export function restatePrice(
  quote: Pick<Quote, 'last' | 'trading_date'>,
  actions: readonly CorporateAction[],
  today: string,
): Big {
  let price = new Big(quote.last);
  for (const { ex_date, cash_dividend, shares_before, shares_after } of actions) {
    if (ex_date <= quote.trading_date || ex_date > today) continue;
    price = price.minus(cash_dividend ?? 0);
    if (shares_before && shares_after) price = price.times(shares_before).div(shares_after);
  }
  return price;
}

/** False if a quote or an import is newer than `histories`, which can then lack an action. */
export function areHistoriesCurrent(
  histories: Pick<ActionHistories, 'as_of' | 'data_version'>,
  latestQuoteDate: string,
  dataVersion: number,
): boolean {
  return histories.as_of >= latestQuoteDate && histories.data_version >= dataVersion;
}
