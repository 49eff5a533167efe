import { calculateCrossBars, type LegBar } from '@hongpan/core/fx/crossBars';
import { addLegSymbols, findCrossLegs } from '@hongpan/core/fx/crossLegs';
import { parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import type { Queryable } from '../database/pool';
import { selectQuoteRows } from '../quotes/quoteTable';

/** Returns `selectBars(symbol)`. For a cross, it selects the bars of the legs and crosses them. */
export async function loadBars<Source extends LegBar>(
  database: Queryable,
  symbol: string,
  selectBars: (storedSymbol: string) => Promise<Source[]>,
): Promise<Source[]> {
  // The quotes decide the legs, so that a chart and its quote come from the same pairs.
  const legs =
    parsePairSymbol(symbol) &&
    findCrossLegs(symbol, await selectQuoteRows(database, addLegSymbols([symbol])));
  if (!legs) return selectBars(symbol);

  const barLegs = await Promise.all(
    legs.map(async (leg) => ({ ...leg, source: await selectBars(leg.source.symbol) })),
  );
  return calculateCrossBars(barLegs);
}
