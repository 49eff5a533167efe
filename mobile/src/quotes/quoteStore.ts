import { instrumentSchema, type Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Market } from '@hongpan/core/markets/marketSchemas';
import { quoteSchema, type Quote } from '@hongpan/core/quotes/quoteSchemas';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The part of the store that is kept on the device. Each record is keyed by symbol. */
export const quoteCacheSchema = z.object({
  quotes: z.record(z.string(), quoteSchema),
  instruments: z.record(z.string(), instrumentSchema),
  /** When each quote was last known to be current, in epoch milliseconds. */
  updateTimes: z.record(z.string(), z.number()),
  isSample: z.boolean(),
});
export type QuoteCache = z.infer<typeof quoteCacheSchema>;

export interface QuoteState extends QuoteCache {
  /** `connecting` lasts until the first attempt after a launch or a return to the foreground. */
  connection: 'connecting' | 'live' | 'dropped';
  subscribedSymbols: string[];
  /** The open markets for which the server receives no prices. */
  stalledMarkets: Market[];
}

export type QuoteStore = StoreApi<QuoteState>;

export function createQuoteStore(cache: QuoteCache | null): QuoteStore {
  return createStore<QuoteState>(() => ({
    quotes: {},
    instruments: {},
    updateTimes: {},
    isSample: false,
    ...cache,
    connection: 'connecting',
    subscribedSymbols: [],
    stalledMarkets: [],
  }));
}

function keyBySymbol<Item extends { symbol: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.symbol, item]));
}

/** Stores quotes from the server. Subscribed symbols that did not change are current as well. */
export function storeQuotes(store: QuoteStore, quotes: Quote[]): void {
  const time = Date.now();
  store.setState((state) => ({
    quotes: { ...state.quotes, ...keyBySymbol(quotes) },
    updateTimes: {
      ...state.updateTimes,
      ...Object.fromEntries(state.subscribedSymbols.map((symbol) => [symbol, time])),
    },
  }));
}

export function storeInstruments(store: QuoteStore, instruments: Instrument[]): void {
  store.setState((state) => ({
    instruments: { ...state.instruments, ...keyBySymbol(instruments) },
  }));
}

/** True if the feed of `symbol` has stalled or, without one, that of any symbol on screen. */
export function selectIsStalled(state: QuoteState, symbol?: string): boolean {
  const symbols = symbol ? [symbol] : state.subscribedSymbols;
  return state.stalledMarkets.some((market) =>
    symbols.some((eachSymbol) => state.instruments[eachSymbol]?.market === market),
  );
}

/** Returns the update time of the oldest quote on screen, or null if no quote is on screen. */
export function selectLastUpdateTime(state: QuoteState): number | null {
  const times = state.subscribedSymbols.flatMap((symbol) => state.updateTimes[symbol] ?? []);
  return times.length > 0 ? Math.min(...times) : null;
}
