import { compareAdrPrice, type AdrTerms } from '@hongpan/core/instruments/adrs';
import { useQuote, useQuoteSubscription } from '../../quotes/quoteHooks';

/** Follows the live prices of an ADR, its Taiwan stock and USDTWD. */
export function useAdrComparison(adrSymbol: string, terms: AdrTerms) {
  useQuoteSubscription([adrSymbol, terms.homeSymbol, 'USDTWD']);
  const quotes = {
    adr: useQuote(adrSymbol),
    homeStock: useQuote(terms.homeSymbol),
    usdTwd: useQuote('USDTWD'),
  };
  return { quotes, comparison: compareAdrPrice(quotes, terms) };
}
