import { expect, onTestFinished, test } from 'vitest';
import { createDailyBar, createInstrument } from '../test/seedMarketData';
import { createTestDatabase } from '../test/testDatabase';
import { createManualClock } from '../test/testServer';
import { connectPool } from '../src/database/pool';
import { selectMarketDataState } from '../src/marketData/marketDataState';
import { writeMarketRecords } from '../src/marketData/writeMarketRecords';
import { loadSampleData } from './loadSampleData';

const clock = createManualClock();

test('fills an empty database once when two servers start together', async () => {
  const { pool, databaseUrl } = await createTestDatabase();
  const secondPool = await connectPool(databaseUrl);
  onTestFinished(() => secondPool.end());

  await Promise.all([loadSampleData(pool, clock), loadSampleData(secondPool, clock)]);

  expect(await selectMarketDataState(pool)).toEqual({ origin: 'sample', version: 1 });
});

test('adds nothing to real data', async () => {
  const { pool } = await createTestDatabase();
  const records = {
    instruments: [createInstrument('2330')],
    daily_bars: [createDailyBar('2330', '2026-09-10', 2450)],
  };
  await writeMarketRecords({ pool, clock }, records, 'report');

  await loadSampleData(pool, clock);

  const { rows } = await pool.query('SELECT symbol, close FROM daily_bars');
  expect(rows).toEqual([{ symbol: '2330', close: 2450 }]);
});
