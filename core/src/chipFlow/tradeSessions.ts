import type { InstitutionalTrade } from '../indicators/stockHistory';

// This is also the longest buying streak that can be reported.
export const TRADE_SESSION_COUNT = 120;

const NO_TRADES = { foreign_net_shares: 0, trust_net_shares: 0, dealer_net_shares: 0 };

/**
 * Returns the latest run of consecutive sessions whose trades are known, oldest first. The report
 * leaves out a security that no institution traded, so a day without a row counts as zero, but only
 * if it is among `reportDates`.
 */
export function listKnownSessions(
  trades: readonly InstitutionalTrade[],
  reportDates: readonly string[],
  getPreviousTradingDate: (date: string) => string,
): InstitutionalTrade[] {
  const lastTrade = trades.at(-1);
  if (!lastTrade) return [];

  const emptySessions = reportDates.map((date) => ({ date, ...NO_TRADES }));
  const sessionsByDate = new Map([...emptySessions, ...trades].map((row) => [row.date, row]));
  const lastDate = reportDates.reduce(
    (latest, date) => (date > latest ? date : latest),
    lastTrade.date,
  );

  const sessions: InstitutionalTrade[] = [];
  let session = sessionsByDate.get(lastDate);
  while (session && sessions.length < TRADE_SESSION_COUNT) {
    sessions.unshift(session);
    session = sessionsByDate.get(getPreviousTradingDate(session.date));
  }
  return sessions;
}
