import type pg from 'pg';
import { deleteSampleData, lockSampleData } from '../marketData/sampleDataGuards';
import type { MarketFeed } from './marketFeed';

/**
 * Call this before a transaction writes market data, and write only if it returns true. Real data
 * first deletes the sample data, and sample data is refused once real data is stored.
 */
export async function lockMarketData(
  client: pg.PoolClient,
  origin: MarketFeed['origin'],
): Promise<boolean> {
  // Writers take turns: an import and a batch of ticks can update the same bars and quotes.
  await client.query("SELECT pg_advisory_xact_lock(hashtext('write_market_records'))");
  if (origin === 'sample') return lockSampleData(client);

  await deleteSampleData(client);
  return true;
}
