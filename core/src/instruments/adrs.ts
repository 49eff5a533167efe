import Big from 'big.js';
import { calculateChange } from '../quotes/priceChange';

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

/** Returns the price in TWD that an ADR at `adrPrice` implies for one Taiwan share. */
export function convertAdrPrice(adrPrice: number, usdTwdRate: number, terms: AdrTerms): number {
  return new Big(adrPrice).times(usdTwdRate).div(terms.sharesPerAdr).toNumber();
}

/** Returns how far the price from `convertAdrPrice` is above `homePrice`, in percent. */
export function calculateAdrPremium(convertedPrice: number, homePrice: number): number | null {
  return calculateChange(convertedPrice, homePrice).change_pct;
}
