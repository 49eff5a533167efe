import type pg from 'pg';
import { publishMarketDataChange } from './marketDataState';

/** The tables whose rows are all generated while the database holds sample data. */
const GENERATED_TABLE_NAMES = [
  'quotes',
  'daily_bars',
  'intraday_bars',
  'corporate_actions',
  'ratios',
  'institutional_trades',
  'margin_balances',
  'foreign_holdings',
  'monthly_revenue',
  'statements',
  'market_events',
  'etf_facts',
  'etf_navs',
  'etf_holdings',
];

/**
 * Call this first in a transaction that writes real data. The first such transaction deletes every
 * generated figure, marks the database as real and gets true. Later ones lock and change nothing.
 */
export async function deleteSampleData(client: pg.PoolClient): Promise<boolean> {
  const { rowCount } = await client.query(
    "SELECT FROM market_data_state WHERE origin <> 'real' FOR UPDATE",
  );
  if (rowCount === 0) return false;

  await deleteGeneratedFigures(client);
  await publishMarketDataChange(client, 'real');
  return true;
}

/**
 * Call this first in a transaction that writes generated figures, and write only if it returns
 * true. `deleteSampleData` then waits for that transaction, so it deletes those figures too.
 */
export async function lockSampleData(client: pg.PoolClient): Promise<boolean> {
  const { rowCount } = await client.query(
    "SELECT FROM market_data_state WHERE origin <> 'real' FOR KEY SHARE",
  );
  return rowCount === 1;
}

/** The caller must hold the lock of `deleteSampleData` or `lockSampleData`. */
export async function deleteGeneratedFigures(client: pg.PoolClient): Promise<void> {
  for (const tableName of GENERATED_TABLE_NAMES) await client.query(`DELETE FROM ${tableName}`);
  await client.query('UPDATE instruments SET issued_shares = NULL');
}
