import type pg from 'pg';
import type { Clock } from '../clock';
import { runInTransaction } from '../database/pool';
import { refreshClosingQuotes, selectAffectedSymbols } from '../quotes/refreshClosingQuotes';
import { publishMarketDataChange } from './marketDataState';
import type { MarketRecords, MarketTableName } from './marketRecords';
import { deleteSampleData, lockSampleData } from './sampleDataGuards';
import { calculatePrecedence, type Source } from './sourcePrecedence';
import { upsertRows, type Row } from './upsertRows';

export interface WriteContext {
  pool: pg.Pool;
  clock: Clock;
}

/**
 * Writes `records` in one transaction, after which running servers reload their caches.
 * Real records first delete the sample data. Sample records are dropped if real data is stored.
 */
export async function writeMarketRecords(
  { pool, clock }: WriteContext,
  records: MarketRecords,
  source: Source,
): Promise<void> {
  await runInTransaction(pool, async (client) => {
    // Writers take turns, because two that update the same rows could deadlock.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('write_market_records'))");
    if (source !== 'sample') await deleteSampleData(client);
    else if (!(await lockSampleData(client))) return;

    for (const [tableName, rows] of Object.entries(records) as [MarketTableName, Row[]][]) {
      if (rows.length > 0) await upsertRows(client, tableName, rows, calculatePrecedence(source));
    }
    const origin = source === 'sample' ? 'sample' : 'real';
    const symbols = await selectAffectedSymbols(client, records);
    await refreshClosingQuotes(client, symbols, { origin, clock, observers: [] });
    await publishMarketDataChange(client, origin);
  });
}
