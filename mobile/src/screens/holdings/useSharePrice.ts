import { restatePrice } from '@hongpan/core/portfolio/corporateActions';
import type { Position } from '@hongpan/core/portfolio/position';
import type Big from 'big.js';
import { useQuote } from '../../quotes/quoteHooks';

/** Returns the live price of one of the position's shares, or undefined without a quote. */
export function useSharePrice({ symbol, actions, asOfDate }: Position): Big | undefined {
  const quote = useQuote(symbol);
  return quote && restatePrice(quote, actions, asOfDate);
}
