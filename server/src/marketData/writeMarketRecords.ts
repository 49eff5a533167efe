import type { Tick } from '@hongpan/core/quotes/tickSchemas';
import type pg from 'pg';
import type { Clock } from '../clock';
import { runInTransaction } from '../database/pool';
import { selectTradingCalendar } from '../markets/marketStatusCache';
import { ingestTicks } from '../quotes/ingestTicks';
import { refreshClosingQuotes, selectAffectedSymbols } from '../quotes/refreshClosingQuotes';
import type { TickObserver } from '../quotes/tickObserver';
import { lockMarketData } from './lockMarketData';
import { publishMarketDataChange } from './marketDataState';
import { listTables, type MarketRecords } from './marketRecords';
import { calculatePrecedence, type Source } from './sourcePrecedence';
import { upsertRows } from './upsertRows';

const ROWS_PER_BATCH = 100_000;

export interface WriteContext {
  pool: pg.Pool;
  clock: Clock;
  /** Receive the new prices of the clock's latest trading day, and none of an earlier day. */
  tickObservers?: readonly TickObserver[];
}

export interface WriteOptions {
  /** The day that the source reports on; see `calculatePrecedence`. */
  reportDate?: string;
  /** Records that the source only implies, which get the lowest precedence. */
  inferredRecords?: MarketRecords;
  /** The prices of an unfinished Taiwan session on `reportDate`. */
  ticks?: Tick[];
  /** Receives the fraction of `records` that has been written. */
  onProgress?: (fraction: number) => void;
}

/**
 * Writes `records` in one transaction, after which running servers reload their caches.
 * Real records first delete the sample data. Sample records are dropped if real data is stored.
 */
export async function writeMarketRecords(
  { pool, clock, tickObservers = [] }: WriteContext,
  records: MarketRecords,
  source: Source,
  { reportDate, inferredRecords = {}, ticks = [], onProgress }: WriteOptions = {},
): Promise<void> {
  const origin = source === 'sample' ? 'sample' : 'real';
  await runInTransaction(pool, async (client) => {
    if (!(await lockMarketData(client, origin))) return;

    await deleteEarlierHoldings(client, records);
    await deleteEarlierTags(client, records);
    await upsertRecords(client, inferredRecords, calculatePrecedence('inferred'));
    await upsertRecords(client, records, calculatePrecedence(source, reportDate), onProgress);
    // Feeds arrive every few minutes, and no quote or cache depends on them.
    if (source === 'news_feed') return;

    if (ticks.length > 0) {
      const calendar = await selectTradingCalendar(client);
      const isCurrent = reportDate === calendar.getLatestTradingDate('TWSE', clock.getTime());
      await ingestTicks(client, ticks, {
        origin,
        clock,
        observers: isCurrent ? tickObservers : [],
      });
    }
    const symbols = await selectAffectedSymbols(client, records);
    await refreshClosingQuotes(client, symbols, { origin, clock, observers: tickObservers });
    await publishMarketDataChange(client, origin);
  });
}

/** A fund's holdings are one list, which a new list replaces whole. */
async function deleteEarlierHoldings(client: pg.PoolClient, records: MarketRecords): Promise<void> {
  if (!records.etf_holdings) return;
  const etfSymbols = new Set(records.etf_holdings.map((holding) => holding.etf_symbol));
  await client.query('DELETE FROM etf_holdings WHERE etf_symbol = ANY ($1)', [[...etfSymbols]]);
}

/** A news item's symbols are also one list. */
async function deleteEarlierTags(client: pg.PoolClient, records: MarketRecords): Promise<void> {
  if (!records.news_items) return;
  const newsIds = records.news_items.map((item) => item.id);
  await client.query('DELETE FROM news_symbols WHERE news_id = ANY ($1)', [newsIds]);
}

async function upsertRecords(
  client: pg.PoolClient,
  records: MarketRecords,
  precedence: number,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const tables = listTables(records);
  const totalRowCount = tables.reduce((sum, [, rows]) => sum + rows.length, 0);
  let writtenRowCount = 0;
  for (const [tableName, rows] of tables) {
    for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_BATCH) {
      const batch = rows.slice(startIndex, startIndex + ROWS_PER_BATCH);
      await upsertRows(client, tableName, batch, precedence);
      writtenRowCount += batch.length;
      onProgress?.(writtenRowCount / totalRowCount);
    }
  }
}
