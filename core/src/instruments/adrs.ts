import Big from 'big.js';
import { canCombinePrices } from '../quotes/priceDates';
import { calculateChange } from '../quotes/priceChange';
import type { Quote } from '../quotes/quoteSchemas';

export interface AdrTerms {
  /** The Taiwan stock that the ADR represents. */
  homeSymbol: string;
  sharesPerAdr: number;
}

export const ADR_TERMS: ReadonlyMap<string, AdrTerms> = new Map([
  ['TSM', { homeSymbol: '2330', sharesPerAdr: 5 }],
  ['UMC', { homeSymbol: '2303', sharesPerAdr: 5 }],
  ['ASX', { homeSymbol: '3711', sharesPerAdr: 2 }],
  ['CHT', { homeSymbol: '2412', sharesPerAdr: 10 }],
  ['IMOS', { homeSymbol: '8150', sharesPerAdr: 20 }],
]);

type AdrQuotes = Record<'adr' | 'homeStock' | 'usdTwd', Quote | undefined>;

/**
 * Returns the price in TWD that an ADR implies for one Taiwan share, and its premium over that
 * share. Returns null if a quote is missing, or is too old to compare with the others.
 */
export function compareAdrPrice({ adr, homeStock, usdTwd }: AdrQuotes, { sharesPerAdr }: AdrTerms) {
  if (!adr || !homeStock || !usdTwd) return null;
  if (!canCombinePrices([adr.trading_date, homeStock.trading_date, usdTwd.trading_date]))
    return null;

  const convertedPrice = new Big(adr.last).times(usdTwd.last).div(sharesPerAdr).toNumber();
  const { change_pct } = calculateChange(convertedPrice, homeStock.last);
  return { convertedPrice, premiumPercent: change_pct };
}
