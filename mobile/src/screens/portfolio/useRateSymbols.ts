import { getRateSymbol, HOME_CURRENCY } from '@hongpan/core/portfolio/positionValue';
import { useShallow } from 'zustand/react/shallow';
import { useQuoteStore } from '../../quotes/quoteHooks';

/** Returns the currency pairs that convert the prices of `symbols` to TWD. */
export function useRateSymbols(symbols: readonly string[]): string[] {
  return useQuoteStore(
    useShallow(({ instruments }) => {
      const currencies = symbols.map((symbol) => instruments[symbol]?.currency ?? HOME_CURRENCY);
      return [...new Set(currencies)].flatMap((currency) => getRateSymbol(currency) ?? []);
    }),
  );
}
