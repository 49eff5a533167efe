import { startLocalMailServer } from '@hongpan/dev/server/accounts/localMailServer';
import { onTestFinished } from 'vitest';
import { systemClock } from '../../src/clock';
import { writeMarketRecords } from '../../src/marketData/writeMarketRecords';
import { createDailyBar, createInstrument } from '../seedMarketData';
import { startServerProcess } from '../serverProcess';
import { createTestDatabase } from '../testDatabase';
import { FEED_TOKEN } from '../testServer';
import { signInTestUser } from '../testUsers';

/** Creates an SMTP server, and a database with a signed-in VIP where `symbols` closed at 100. */
export async function createFaultEnvironment(symbols = ['2330']) {
  const { databaseUrl, pool } = await createTestDatabase();
  const mailServer = await startLocalMailServer();
  onTestFinished(() => mailServer.close());

  const context = { pool, clock: systemClock, authSecret: 'unused' };
  const records = {
    instruments: symbols.map((symbol) => createInstrument(symbol)),
    daily_bars: symbols.map((symbol) => createDailyBar(symbol, '2024-09-10', 100)),
  };
  await writeMarketRecords(context, records, 'report');
  const { token } = await signInTestUser(context, { subscription: 'vip' });

  const startServer = (settings) =>
    startServerProcess({ DATABASE_URL: databaseUrl, SMTP_URL: mailServer.smtpUrl, ...settings });
  return { databaseUrl, pool, mailServer, token, startServer };
}

export function postPrice(server, last, symbol = '2330') {
  const body = { ticks: [{ symbol, last, ts: new Date().toISOString() }] };
  return server.sendRequest('POST', '/feed/quotes', { body, token: FEED_TOKEN });
}

export function createAboveAlert(server, token, value) {
  const body = { symbol: '2330', type: 'above', value };
  return server.sendRequest('POST', '/alerts', { token, body });
}
