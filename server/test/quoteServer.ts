import { createDailyBar, createInstrument, seedMarketData } from './seedMarketData';
import { startTestServer } from './testServer';

/** Starts a server on which 2330 closed at 100, and 2317 at 50, on the day before the default time. */
export async function startQuoteServer({ source = 'report', ...overrides } = {}) {
  const server = await startTestServer(overrides);
  const records = {
    instruments: [createInstrument('2330'), createInstrument('2317')],
    daily_bars: [
      createDailyBar('2330', '2026-09-10', 100),
      createDailyBar('2317', '2026-09-10', 50),
    ],
  };
  await seedMarketData(server, records, source);
  return server;
}

export async function fetchQuote(server, symbol) {
  const { body } = await server.sendRequest('GET', `/quotes?symbols=${symbol}`);
  return body.items[0];
}

export async function fetchBars(server, symbol, range) {
  const { body } = await server.sendRequest('GET', `/bars?symbol=${symbol}&range=${range}`);
  return body;
}
