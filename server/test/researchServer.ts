import { createDailyBar, createInstrument, seedMarketData } from './seedMarketData';
import { startTestServer } from './testServer';
import { signInTestUser } from './testUsers';

export const CLOSE_DATE = '2026-09-10';

const EPS_BY_SYMBOL = { 1101: 15, 1102: 10, 1103: 5, 1104: -1 };

/**
 * Starts a server on which four stocks and an ETF closed at 150. The PEs of 1101 to 1103 are 10, 15
 * and 30, and 1104 makes a loss. Market caps rise with the symbol.
 */
export async function startResearchServer() {
  const server = await startTestServer();
  const stockSymbols = Object.keys(EPS_BY_SYMBOL);
  await seedMarketData(server, {
    instruments: [
      ...stockSymbols.map((symbol) => createInstrument(symbol, { issued_shares: Number(symbol) })),
      createInstrument('0050', { kind: 'etf' }),
    ],
    daily_bars: [...stockSymbols, '0050'].map((symbol) => createDailyBar(symbol, CLOSE_DATE, 150)),
    statements: stockSymbols.map((symbol) => ({
      symbol,
      year: 2025,
      quarter: 4,
      eps: EPS_BY_SYMBOL[symbol],
    })),
  });
  const vip = await signInTestUser(server, { subscription: 'vip' });
  const sendVipRequest = (method, path, body) =>
    server.sendRequest(method, path, { body, token: vip.token });
  return { ...server, vip, sendVipRequest };
}
