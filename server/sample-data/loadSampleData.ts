import type pg from 'pg';
import type { Clock } from '../src/clock';
import { runInTransaction } from '../src/database/pool';
import { selectMarketDataState } from '../src/marketData/marketDataState';
import { writeMarketRecords } from '../src/marketData/writeMarketRecords';
import { selectTradingCalendar } from '../src/markets/marketStatusCache';
import { generateSampleData } from './generateSampleData';

/** Fills an empty database with sample data that ends at the clock's time. */
export async function loadSampleData(pool: pg.Pool, clock: Clock): Promise<void> {
  await runInTransaction(pool, async (client) => {
    // A server that starts at the same time waits here, and then finds the database filled.
    await client.query("SELECT pg_advisory_xact_lock(hashtext('load_sample_data'))");
    const { origin } = await selectMarketDataState(client);
    if (origin !== 'empty') return;

    const records = generateSampleData(await selectTradingCalendar(client), clock.getTime());
    await writeMarketRecords({ pool, clock }, records, 'sample');
  });
}
