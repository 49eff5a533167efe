import type pg from 'pg';
import { resetFiredAlerts } from '../alerts/reactivateAlerts';
import { publishMarketDataChange, selectMarketDataState } from './marketDataState';
import { KEY_COLUMNS } from './marketRecords';

/** The tables that hold facts even while every figure is generated. */
const FACT_TABLE_NAMES = ['instruments', 'market_closures'];

/**
 * Call this before a transaction writes market data, and write only if it returns true. Real data
 * first deletes the sample data, and sample data is refused once real data is stored.
 */
export async function lockMarketData(
  client: pg.PoolClient,
  origin: 'sample' | 'real',
): Promise<boolean> {
  // Writers take turns: an import and a batch of ticks can update the same bars and quotes.
  await client.query("SELECT pg_advisory_xact_lock(hashtext('write_market_records'))");
  const hasRealData = (await selectMarketDataState(client)).origin === 'real';
  if (origin === 'sample') return !hasRealData;

  if (!hasRealData) await deleteSampleData(client);
  return true;
}

async function deleteSampleData(client: pg.PoolClient): Promise<void> {
  for (const tableName of ['quotes', ...Object.keys(KEY_COLUMNS)]) {
    if (!FACT_TABLE_NAMES.includes(tableName)) await client.query(`DELETE FROM ${tableName}`);
  }
  await client.query('UPDATE instruments SET issued_shares = NULL');
  await resetFiredAlerts(client);
  await publishMarketDataChange(client, 'real');
}
