import { roundToSignificantDigits } from '../numbers/rounding';
import { parsePairSymbol } from './currencyPairs';

// Enough to convert an amount of a million to the cent.
const SIGNIFICANT_DIGIT_COUNT = 9;

/** A stored pair with USD. The rate of a cross is the product of its legs' rates. */
export interface CrossLeg<Source> {
  source: Source;
  /** True if the cross needs the reciprocal of the stored rate. */
  isInverted: boolean;
}

/**
 * Returns the legs that convert the base of `symbol` to USD, and USD to its counter. TWDGBP has
 * USDTWD inverted and USDGBP, and TWDUSD has only the first. Returns null if `symbol` is not a
 * currency pair, if `sourcesBySymbol` has `symbol` itself, or if it lacks a leg.
 */
export function findCrossLegs<Source>(
  symbol: string,
  sourcesBySymbol: ReadonlyMap<string, Source>,
): CrossLeg<Source>[] | null {
  const pair = parsePairSymbol(symbol);
  if (!pair || sourcesBySymbol.has(symbol)) return null;

  // USDEUR is preferred to EURUSD in both directions, so that a cross and its reciprocal agree.
  function findLeg(code: string, isBase: boolean): CrossLeg<Source> | null {
    const perUsd = sourcesBySymbol.get(`USD${code}`);
    if (perUsd) return { source: perUsd, isInverted: isBase };
    const inUsd = sourcesBySymbol.get(`${code}USD`);
    return inUsd ? { source: inUsd, isInverted: !isBase } : null;
  }

  const legs = [pair.base, pair.counter]
    .filter((code) => code !== 'USD')
    .map((code) => findLeg(code, code === pair.base));
  return legs.every((leg) => leg !== null) ? legs : null;
}

/** Returns `symbols` followed by every symbol that can be a leg of one of them. */
export function addLegSymbols(symbols: readonly string[]): string[] {
  const legSymbols = symbols
    .flatMap((symbol) => parsePairSymbol(symbol) ?? [])
    .flatMap(({ base, counter }) => [base, counter])
    .flatMap((code) => [`USD${code}`, `${code}USD`]);
  return [...symbols, ...legSymbols];
}

/** Multiplies the rate that `getRate` reads from each leg. */
export function calculateCrossRate<Source>(
  legs: readonly CrossLeg<Source>[],
  getRate: (source: Source) => number,
): number {
  const rate = legs.reduce(
    (product, { source, isInverted }) =>
      isInverted ? product / getRate(source) : product * getRate(source),
    1,
  );
  return roundToSignificantDigits(rate, SIGNIFICANT_DIGIT_COUNT);
}
