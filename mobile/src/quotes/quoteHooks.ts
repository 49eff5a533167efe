import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { BOARD_MARKETS, type Board } from '@hongpan/core/markets/marketSchemas';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { roundPriceChange, type PricedInstrument } from '../format/prices';
import { useRuntime } from '../runtime/RuntimeContext';
import { getDirectionColor, type ColorName } from '../theme/colors';
import { selectIsStalled, type QuoteState } from './quoteStore';

export function useQuoteStore<Selection>(selector: (state: QuoteState) => Selection): Selection {
  return useStore(useRuntime().quoteStore, selector);
}

/** Keeps `symbols` live while the screen has focus. A list calls it once for all of its rows. */
export function useQuoteSubscription(symbols: readonly string[]): void {
  const { quoteSubscriptions } = useRuntime();
  // A string compares by value, so a new or reordered array does not resubscribe.
  const symbolsKey = [...symbols].sort().join(',');

  useFocusEffect(
    useCallback(() => {
      if (symbolsKey) return quoteSubscriptions.subscribeToSymbols(symbolsKey.split(','));
    }, [quoteSubscriptions, symbolsKey]),
  );
}

/** Re-renders on each tick of `symbol`, so call it in the smallest component that shows it. */
export function useQuote(symbol: string): Quote | undefined {
  return useQuoteStore((state) => state.quotes[symbol]);
}

/** Returns undefined until a subscription to `symbol` has loaded its instrument. */
export function useInstrument(symbol: string): Instrument | undefined {
  return useQuoteStore((state) => state.instruments[symbol]);
}

/** Whether the prices of `symbol` are updating or, without one, all prices on screen. */
export function useIsLive(symbol?: string): boolean {
  return useQuoteStore((state) => state.connection === 'live' && !selectIsStalled(state, symbol));
}

/** Whether the figures that summarize a whole board are updating. */
export function useIsBoardLive(board: Board): boolean {
  return useQuoteStore(
    (state) => state.connection === 'live' && !state.stalledMarkets.includes(BOARD_MARKETS[board]),
  );
}

/** Returns the direction color of `change` while `useIsLive(symbol)` is true, and grey otherwise. */
export function useLiveColor(change: number | null | undefined, symbol?: string): ColorName {
  return useIsLive(symbol) ? getDirectionColor(change) : 'textHint';
}

/** As `useLiveColor` for a quote's change. One that is shown as zero, as a cross's can be, is neutral. */
export function useQuoteColor(instrument: PricedInstrument, quote: Quote | undefined): ColorName {
  return useLiveColor(roundPriceChange(quote?.change, quote?.last, instrument), instrument.symbol);
}
