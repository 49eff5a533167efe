import type { Instrument } from '../instruments/instrumentSchemas';
import { getCurrency, sortCurrencyCodes } from './currencies';

/** A pair's rate is the price of one `base` in `counter`: TWDGBP is pounds per 1 TWD. */
export interface CurrencyPair {
  base: string;
  counter: string;
}

/** Returns null unless `symbol` is two different three-letter codes. */
export function parsePairSymbol(symbol: string): CurrencyPair | null {
  if (!/^[A-Z]{6}$/.test(symbol)) return null;
  const pair = { base: symbol.slice(0, 3), counter: symbol.slice(3) };
  return pair.base === pair.counter ? null : pair;
}

export function formatPairSymbol({ base, counter }: CurrencyPair): string {
  return base + counter;
}

export function invertPair({ base, counter }: CurrencyPair): CurrencyPair {
  return { base: counter, counter: base };
}

/** Sets one side of `pair` to `code`. Choosing the other side's currency swaps the two. */
export function replaceCurrency(
  pair: CurrencyPair,
  side: keyof CurrencyPair,
  code: string,
): CurrencyPair {
  const newPair = { ...pair, [side]: code };
  return newPair.base === newPair.counter ? invertPair(pair) : newPair;
}

export function createPairInstrument(pair: CurrencyPair): Instrument {
  const base = getCurrency(pair.base);
  const counter = getCurrency(pair.counter);
  return {
    symbol: formatPairSymbol(pair),
    name: `${base.name}/${counter.name}`,
    name_en: `${base.name_en} / ${counter.name_en}`,
    kind: 'fx',
    market: 'FX',
    currency: pair.counter,
    sector: null,
  };
}

/** Returns the currency that `symbol` pairs with USD, on either side, or null if it has no USD. */
export function getLegCurrency(symbol: string): string | null {
  const pair = parsePairSymbol(symbol);
  if (pair?.base === 'USD') return pair.counter;
  return pair?.counter === 'USD' ? pair.base : null;
}

/** A currency is known if one of `symbols` pairs it with USD. */
export function listKnownCurrencies(symbols: readonly string[]): string[] {
  return sortCurrencyCodes(['USD', ...symbols.flatMap((symbol) => getLegCurrency(symbol) ?? [])]);
}
