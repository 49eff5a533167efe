import { expect, test } from 'vitest';
import { createInstrument } from '../../test/seedMarketData';
import { createTestDatabase } from '../../test/testDatabase';
import { createManualClock } from '../../test/testServer';
import { writeMarketRecords } from './writeMarketRecords';

const KEY = { symbol: '2330', date: '2026-09-10' };

async function createWriter() {
  const { pool } = await createTestDatabase();
  const context = { pool, clock: createManualClock() };
  return {
    pool,
    writeRecords: (source, records) => writeMarketRecords(context, records, source),
    selectRows: async (statement) => (await pool.query(statement)).rows,
  };
}

test('takes each column from the highest source that knows it', async () => {
  const { writeRecords, selectRows } = await createWriter();
  await writeRecords('report', { ratios: [{ ...KEY, pe: 30 }] });
  await writeRecords('csv_table', { ratios: [{ ...KEY, pe: 10, pb: 1, published_yield_pct: 1 }] });

  await writeRecords('open_data', { ratios: [{ ...KEY, pe: 20, pb: 2 }] });

  expect(await selectRows('SELECT pe, pb, published_yield_pct FROM ratios')).toEqual([
    { pe: 30, pb: 2, published_yield_pct: 1 },
  ]);
});

test('lets a source replace its own values, except with a missing one', async () => {
  const { writeRecords, selectRows } = await createWriter();
  await writeRecords('report', { ratios: [{ ...KEY, pe: 30, pb: 3 }] });

  await writeRecords('report', { ratios: [{ ...KEY, pe: 31, pb: null }] });

  expect(await selectRows('SELECT pe, pb FROM ratios')).toEqual([{ pe: 31, pb: 3 }]);
});

test('stores text that holds CSV syntax unchanged', async () => {
  const { writeRecords, selectRows } = await createWriter();

  await writeRecords('report', { etf_facts: [{ symbol: '0050', issuer: 'a,"b"\n\\.\n' }] });

  expect(await selectRows('SELECT issuer FROM etf_facts')).toEqual([{ issuer: 'a,"b"\n\\.\n' }]);
});

test('the first real write deletes generated figures and keeps the instruments', async () => {
  const { writeRecords, selectRows } = await createWriter();
  await writeRecords('sample', {
    instruments: [createInstrument('2330', { issued_shares: 1000 })],
    ratios: [{ ...KEY, pe: 30 }],
  });

  await writeRecords('report', { etf_facts: [{ symbol: '0050', issuer: '元大' }] });

  expect(await selectRows('SELECT pe FROM ratios')).toEqual([]);
  expect(await selectRows("SELECT issued_shares FROM instruments WHERE symbol = '2330'")).toEqual([
    { issued_shares: null },
  ]);
});

test('drops sample records once real data is stored', async () => {
  const { writeRecords, selectRows } = await createWriter();
  await writeRecords('report', { ratios: [{ ...KEY, pe: 30 }] });

  await writeRecords('sample', { ratios: [{ ...KEY, pb: 3 }] });

  expect(await selectRows('SELECT pe, pb FROM ratios')).toEqual([{ pe: 30, pb: null }]);
});

test('no sample record survives a real write that runs at the same time', async () => {
  const { writeRecords, selectRows } = await createWriter();

  await Promise.all([
    writeRecords('sample', { ratios: [{ ...KEY, pb: 3 }] }),
    writeRecords('report', { ratios: [{ ...KEY, pe: 30 }] }),
  ]);

  expect(await selectRows('SELECT pe, pb FROM ratios')).toEqual([{ pe: 30, pb: null }]);
});

test("a fund's new holdings replace all of its earlier ones", async () => {
  const { writeRecords, selectRows } = await createWriter();
  const createHoldings = (symbol) => ({
    etf_holdings: [{ etf_symbol: '0050', symbol, weight: 5 }],
  });
  await writeRecords('csv_table', createHoldings('2002'));

  await writeRecords('csv_table', createHoldings('2330'));

  expect(await selectRows('SELECT symbol FROM etf_holdings')).toEqual([{ symbol: '2330' }]);
});
