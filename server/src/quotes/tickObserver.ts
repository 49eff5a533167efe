import type { Market } from '@hongpan/core/markets/marketSchemas';
import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type pg from 'pg';
import type { Clock } from '../clock';
import { deriveCrossTicks } from '../fx/crossTicks';
import type { MarketFeed } from './marketFeed';

/** The quote as one tick, or one imported close, left it. */
export interface AcceptedTick extends QuoteRow {
  market: Market;
  /** The price before this tick, which can be an earlier day's. Null for a symbol's first tick. */
  previous_last: number | null;
}

/**
 * Receives every accepted tick, oldest first for each symbol, inside the transaction that stores
 * them. What it writes through `client` commits with the ticks, and an error rolls both back.
 * A currency cross has a tick whenever one of its legs has.
 */
export type TickObserver = (
  client: pg.PoolClient,
  ticks: readonly AcceptedTick[],
  origin: MarketFeed['origin'],
) => Promise<void>;

export interface QuoteWriteOptions {
  origin: MarketFeed['origin'];
  clock: Clock;
  observers: readonly TickObserver[];
}

export async function notifyObservers(
  client: pg.PoolClient,
  ticks: readonly AcceptedTick[],
  { origin, observers }: QuoteWriteOptions,
): Promise<void> {
  if (ticks.length === 0) return;
  const allTicks = [...ticks, ...(await deriveCrossTicks(client, ticks))];
  for (const observeTicks of observers) await observeTicks(client, allTicks, origin);
}
