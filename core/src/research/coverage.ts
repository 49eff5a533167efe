import type { Instrument } from '../instruments/instrumentSchemas';
import { isTaiwanMarket } from '../markets/marketSchemas';

/** True for the instruments that the screener, valuation and the health check cover. */
export function isTaiwanStock({ kind, market }: Pick<Instrument, 'kind' | 'market'>): boolean {
  return kind === 'stock' && isTaiwanMarket(market);
}
