import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import { addLegSymbols, findCrossLegs } from '@hongpan/core/fx/crossLegs';
import { createPairInstrument, parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Queryable } from '../database/pool';
import { INSTRUMENT_COLUMNS } from '../instruments/instrumentTable';

/** Returns undefined unless `symbol` is a cross of two currencies of `storedInstruments`. */
export function findCrossInstrument(
  symbol: string,
  storedInstruments: ReadonlyMap<string, Instrument>,
): Instrument | undefined {
  const pair = parsePairSymbol(symbol);
  const legs = findCrossLegs(symbol, storedInstruments);
  return pair && legs ? createPairInstrument(pair) : undefined;
}

/** Returns the instruments of `symbols`, crosses included, where there is no catalog in memory. */
export async function loadInstruments(
  database: Queryable,
  symbols: readonly string[],
): Promise<Map<string, Instrument>> {
  const { rows } = await database.query<Instrument>(
    `SELECT ${INSTRUMENT_COLUMNS} FROM instruments WHERE symbol = ANY($1)`,
    [addLegSymbols(symbols)],
  );
  const storedInstruments = indexBySymbol(rows);
  const instruments = symbols.flatMap(
    (symbol) =>
      storedInstruments.get(symbol) ?? findCrossInstrument(symbol, storedInstruments) ?? [],
  );
  return indexBySymbol(instruments);
}
