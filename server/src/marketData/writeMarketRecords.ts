import { splitIntoChunks } from '@hongpan/core/collections/splitIntoChunks';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import type { Tick } from '@hongpan/core/quotes/tickSchemas';
import type pg from 'pg';
import type { Clock } from '../clock';
import { runInTransaction } from '../database/pool';
import { selectTradingCalendar } from '../markets/marketStatusCache';
import { ingestTicks } from '../quotes/ingestTicks';
import { refreshClosingQuotes, selectAffectedSymbols } from '../quotes/refreshClosingQuotes';
import type { TickObserver } from '../quotes/tickObserver';
import { lockMarketData } from './lockMarketData';
import { publishMarketDataChange, selectMarketDataState } from './marketDataState';
import { listTables, type MarketRecords } from './marketRecords';
import { separateLiveBars } from './separateLiveBars';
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
  const reportRows = createProgressReporter(records, onProgress);
  await runInTransaction(pool, async (client) => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('import'))");
    // Beside real data, the lock that ticks wait for is not needed until the history is written.
    const hasRealData = (await selectMarketDataState(client)).origin === 'real';
    const canLockLater = origin === 'real' && hasRealData;
    if (!canLockLater && !(await lockMarketData(client, origin))) return;

    const precedence = calculatePrecedence(source, reportDate);
    const { liveBars, otherRecords } = await separateLiveBars(client, records);
    await deleteEarlierHoldings(client, records);
    await deleteEarlierTags(client, records);
    await upsertRecords(client, inferredRecords, calculatePrecedence('inferred'));
    await upsertRecords(client, otherRecords, precedence, reportRows);
    // Feeds arrive every few minutes, and no quote or cache depends on them.
    if (source === 'news_feed') return;

    await lockMarketData(client, origin);
    await upsertRecords(client, liveBars, precedence, reportRows);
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

/** Returns a function that receives the row count of each batch that has been written. */
function createProgressReporter(records: MarketRecords, onProgress: WriteOptions['onProgress']) {
  const totalRowCount = sumValues(listTables(records).map(([, rows]) => rows.length));
  let writtenRowCount = 0;
  return (rowCount: number) => {
    writtenRowCount += rowCount;
    onProgress?.(writtenRowCount / totalRowCount);
  };
}

async function upsertRecords(
  client: pg.PoolClient,
  records: MarketRecords,
  precedence: number,
  reportRows?: (rowCount: number) => void,
): Promise<void> {
  for (const [tableName, rows] of listTables(records)) {
    for (const batch of splitIntoChunks(rows, ROWS_PER_BATCH)) {
      await upsertRows(client, tableName, batch, precedence);
      reportRows?.(batch.length);
    }
  }
}
