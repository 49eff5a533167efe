import { findCrossLegs } from '@hongpan/core/fx/crossLegs';
import { createPairInstrument, parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';

/** Returns undefined unless `symbol` is a cross of two currencies of `storedInstruments`. */
export function findCrossInstrument(
  symbol: string,
  storedInstruments: ReadonlyMap<string, Instrument>,
): Instrument | undefined {
  const pair = parsePairSymbol(symbol);
  const legs = findCrossLegs(symbol, storedInstruments);
  return pair && legs ? createPairInstrument(pair) : undefined;
}
