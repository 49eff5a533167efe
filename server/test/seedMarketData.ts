import { writeMarketRecords } from '../src/marketData/writeMarketRecords';

/** Returns a listed Taiwan stock, unless `overrides` say otherwise. */
export function createInstrument(symbol, overrides = {}) {
  return { symbol, name: symbol, kind: 'stock', market: 'TWSE', currency: 'TWD', ...overrides };
}

/** Returns a daily bar that traded only at `close`, unless `overrides` say otherwise. */
export function createDailyBar(symbol, date, close, overrides = {}) {
  return { symbol, date, open: close, high: close, low: close, close, volume: 1000, ...overrides };
}

/** Returns a dividend in cash only, unless `overrides` say otherwise. */
export function createDividend(symbol, ex_date, cash_dividend, overrides = {}) {
  return { symbol, ex_date, cash_dividend, shares_before: 1, shares_after: 1, ...overrides };
}

/** Writes `records` to the database of a test server, and waits until its caches hold them. */
export async function seedMarketData(server, records, source = 'report') {
  await writeMarketRecords(server, records, source);
  // The write's NOTIFY starts a reload of its own, which must not continue into the test.
  await server.listener.waitForPendingMessages();
  await server.cacheReloader.reloadCaches();
}
