import { groupBy } from '@hongpan/core/collections/groupBy';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Market } from '@hongpan/core/markets/marketSchemas';

/** Returns each market followed by its results. The market of the best match comes first. */
export function groupResultsByMarket(instruments: Instrument[]): (Market | Instrument)[] {
  const instrumentsByMarket = groupBy(instruments, (instrument) => instrument.market);
  return [...instrumentsByMarket].flatMap(([market, members]) => [market, ...members]);
}
