import { expect, test, vi } from 'vitest';
import { createInputDirectory, createJsonReport, IMPORT_TIME } from '../../test/importFixtures';
import { createDailyBar, createInstrument, seedMarketData } from '../../test/seedMarketData';
import { createTestDatabase } from '../../test/testDatabase';
import { createManualClock, startTestServer } from '../../test/testServer';
import { KEY_COLUMNS } from '../marketData/marketRecords';
import { importFile } from './importFile';

function createOpenDataQuotes(date, name, close, change) {
  const prices = {
    OpeningPrice: close,
    HighestPrice: close,
    LowestPrice: close,
    ClosingPrice: close,
  };
  const totals = { TradeVolume: '2000', TradeValue: '30000' };
  return JSON.stringify([
    { Date: date, Code: '2109', Name: name, Change: change, ...prices, ...totals },
  ]);
}

const EARLIER_QUOTES = createOpenDataQuotes('1150924', '舊名', '15.00', '0.1000');
const EX_DATE_QUOTES = createOpenDataQuotes('1150929', '新名', '14.35', '0.0000');
const EX_DATE_NOTICE = createJsonReport(
  'Date|Code|Exdividend|StockDividendRatio|SubscriptionRatio|SubscriptionPricePerShare|CashDividend',
  '1150929|2109|息||||0.5',
);
const BARS = 'symbol,date,close,volume\n2109,2026-09-23,14.9,900\n2109,2026-09-24,15,2345';
const SNAPSHOT = JSON.stringify({
  msgArray: [
    {
      c: '2109',
      n: '盤中',
      ex: 'tse',
      d: '20260923',
      tlong: String(Date.parse('2026-09-23T02:00:30Z')),
      z: '-',
      trade: { z: '14.7000' },
      o: '14.6000',
      h: '14.9000',
      l: '14.5000',
      y: '14.6000',
      v: '3',
    },
  ],
});

async function importTexts(context, texts) {
  for (const text of texts) {
    await importFile(context, `${await createInputDirectory({ report: text })}/report`);
  }
}

async function startServerWithFiles(texts) {
  const server = await startTestServer({ time: IMPORT_TIME });
  await importTexts(server, texts);
  await server.cacheReloader.reloadCaches();
  return server;
}

async function fetchFirstItem(server, path) {
  const { body } = await server.sendRequest('GET', path);
  return body.items[0];
}

async function dumpAfterImport(texts) {
  const { pool } = await createTestDatabase();
  await importTexts({ pool, clock: createManualClock(IMPORT_TIME) }, texts);
  const selections = ['quotes', ...Object.keys(KEY_COLUMNS)].map(
    (table) =>
      `SELECT to_jsonb(${table}) - 'precedence' - 'column_precedences' AS row FROM ${table}`,
  );
  return (await pool.query(`${selections.join(' UNION ALL ')} ORDER BY row`)).rows;
}

test.each([
  ['in reverse', [4, 3, 2, 1, 0]],
  ['shuffled', [1, 4, 0, 3, 2]],
  ['twice', [2, 0, 4, 1, 3, 4, 3, 1, 2, 0]],
])('files imported %s give the same tables', async (_, order) => {
  const texts = [SNAPSHOT, BARS, EARLIER_QUOTES, EX_DATE_NOTICE, EX_DATE_QUOTES];
  const expectedDump = await dumpAfterImport(texts);

  expect(await dumpAfterImport(order.map((index) => texts[index]))).toEqual(expectedDump);
});

test('measures the change on an ex-date from the opening reference', async () => {
  const server = await startServerWithFiles([EX_DATE_QUOTES, EARLIER_QUOTES, EX_DATE_NOTICE]);

  const quote = await fetchFirstItem(server, '/quotes?symbols=2109');

  expect(quote).toMatchObject({ last: 14.35, change: -0.15, change_pct: -1.03 });
});

test("a snapshot's quote has the time of the snapshot, and its volume in shares", async () => {
  const server = await startServerWithFiles([SNAPSHOT]);

  const quote = await fetchFirstItem(server, '/quotes?symbols=2109');

  expect(quote).toMatchObject({ last: 14.7, volume: 3000, ts: '2026-09-23T02:00:30.000Z' });
});

test('a running server quotes a symbol that only imported bars name', async () => {
  const server = await startTestServer({ time: IMPORT_TIME });

  await importTexts(server, ['symbol,date,close\nABCD,2026-09-23,20\nABCD,2026-09-24,21']);

  await expect
    .poll(() => fetchFirstItem(server, '/quotes?symbols=ABCD'))
    .toMatchObject({ last: 21, change: 1 });
});

test('search finds the bundled instruments after an import into an empty database', async () => {
  const server = await startServerWithFiles([BARS]);

  expect(await fetchFirstItem(server, '/search?q=intel')).toMatchObject({ symbol: 'INTC' });
});

test('the reply for a closed day leaves the sample data', async () => {
  const server = await startTestServer();
  const records = {
    instruments: [createInstrument('2330')],
    daily_bars: [createDailyBar('2330', '2026-09-10', 100)],
  };
  await seedMarketData(server, records, 'sample');

  await importTexts(server, ['{"stat":"很抱歉，沒有符合條件的資料!"}']);

  expect((await server.pool.query('SELECT last FROM quotes')).rows).toEqual([{ last: 100 }]);
});

test.each([
  ["today's close", 1, EARLIER_QUOTES, '2026-09-24T15:00:00+08:00'],
  ["today's snapshot", 1, SNAPSHOT, '2026-09-23T10:01:00+08:00'],
  ['an earlier close', 0, EARLIER_QUOTES, IMPORT_TIME],
  ['an earlier snapshot', 0, SNAPSHOT, IMPORT_TIME],
])('%s reaches tick observers %d times', async (_, expectedCount, text, time) => {
  const { pool } = await createTestDatabase();
  const observeTicks = vi.fn();

  await importTexts({ pool, clock: createManualClock(time), tickObservers: [observeTicks] }, [
    text,
  ]);

  expect(observeTicks).toHaveBeenCalledTimes(expectedCount);
});
