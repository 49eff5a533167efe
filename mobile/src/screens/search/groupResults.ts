import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Market } from '@hongpan/core/markets/marketSchemas';

/** Returns each market followed by its results. The market of the best match comes first. */
export function groupResultsByMarket(instruments: Instrument[]): (Market | Instrument)[] {
  const markets = new Set(instruments.map((instrument) => instrument.market));
  return [...markets].flatMap((market) => [
    market,
    ...instruments.filter((instrument) => instrument.market === market),
  ]);
}
