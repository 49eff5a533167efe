import { createGroupMutations } from '@hongpan/core/test/watchlistFixtures';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { drainJobQueue, postPrices, startAlertServer } from '../../test/alertFixtures';
import { createNewsItem, seedNews } from '../../test/newsFixtures';
import { startQuoteServer } from '../../test/quoteServer';
import { createTestDatabase } from '../../test/testDatabase';
import { scheduleRetention } from './retention';

const DAY_MS = 86_400_000;

async function runRetention(server) {
  await scheduleRetention(server.pool, Date.now());
  await drainJobQueue(server);
}

async function selectRows({ pool }, statement) {
  return (await pool.query(statement)).rows;
}

/** Starts a server with one sign-in code, session, notification and mutation result. */
async function startServerWithUserRows() {
  const { server, device } = await startAlertServer();
  await server.sendRequest('POST', '/auth/request', { body: { email: 'mei@hongpan.test' } });
  await device.createAlert('above', 101);
  await postPrices(server, 101);
  const mutations = createGroupMutations(randomUUID(), 'Tech');
  await device.sendRequest('POST', '/watchlists/sync', { mutations });
  await server.pool.query('UPDATE mutation_results SET stored_at = $1', [
    new Date(server.clock.getTime()),
  ]);
  return server;
}

test.each([
  [1, { codes: 1, sessions: 1, notifications: 1, results: 1 }],
  [2, { codes: 0, sessions: 1, notifications: 1, results: 1 }],
  [91, { codes: 0, sessions: 0, notifications: 1, results: 1 }],
  [366, { codes: 0, sessions: 0, notifications: 0, results: 0 }],
])('after %i days, the row counts are %o', async (dayCount, expectedCounts) => {
  const server = await startServerWithUserRows();
  server.clock.advanceTime(dayCount * DAY_MS);

  await runRetention(server);

  const rowCounts = await selectRows(
    server,
    `SELECT (SELECT count(*) FROM sign_in_codes) AS codes,
       (SELECT count(*) FROM sessions) AS sessions,
       (SELECT count(*) FROM notifications) AS notifications,
       (SELECT count(*) FROM mutation_results) AS results`,
  );
  expect(rowCounts).toEqual([expectedCounts]);
});

test("deletes intraday bars that are more than 21 days older than their symbol's latest", async () => {
  const server = await startQuoteServer();
  await server.pool.query(
    `INSERT INTO intraday_bars (symbol, ts, open, high, low, close) VALUES
       ('2317', '2026-01-05Z', 1, 1, 1, 1), ('2330', '2026-08-19Z', 2, 2, 2, 2),
       ('2330', '2026-08-20Z', 3, 3, 3, 3), ('2330', '2026-09-10Z', 4, 4, 4, 4)`,
  );

  await runRetention(server);

  const bars = await selectRows(server, 'SELECT close FROM intraday_bars ORDER BY close');
  expect(bars).toEqual([{ close: 1 }, { close: 3 }, { close: 4 }]);
});

test('deletes news, with its tags, that is more than 90 days older than the latest', async () => {
  const server = await startQuoteServer();
  await seedNews(server, [
    createNewsItem(0, { symbols: ['2330'], published_at: '2026-06-11T00:00:00Z' }),
    createNewsItem(1, { symbols: ['2330'] }),
  ]);

  await runRetention(server);

  const items = await selectRows(
    server,
    'SELECT id, news_id FROM news_items FULL JOIN news_symbols ON id = news_id',
  );
  expect(items).toEqual([{ id: 'item1', news_id: 'item1' }]);
});

test('servers that schedule at different times queue one run, at 06:00 in Taipei', async () => {
  const database = await createTestDatabase();

  for (const timestamp of ['2026-09-11T06:00:00+08:00', '2026-09-12T05:59:00+08:00']) {
    await scheduleRetention(database.pool, Date.parse(timestamp));
  }

  const jobs = await selectRows(database, 'SELECT run_at FROM graphile_worker.jobs');
  expect(jobs).toEqual([{ run_at: '2026-09-11T22:00:00.000Z' }]);
});
