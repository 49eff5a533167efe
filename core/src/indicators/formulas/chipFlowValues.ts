import { SHARES_PER_LOT } from '../../markets/lots';
import { calculatePercent, calculateRatio, calculateSum, isKnown } from '../arithmetic';
import type { InstitutionalTrade, StockHistory } from '../stockHistory';

const NET_BUYING_SESSIONS = 20;
const NO_TRADES = { foreign_net_shares: 0, trust_net_shares: 0, dealer_net_shares: 0 };

/** Adds the sessions between `trades` on which the report left the stock out for lack of any. */
export function fillSessions(
  trades: InstitutionalTrade[],
  bars: { date: string }[],
): InstitutionalTrade[] {
  const firstTrade = trades[0];
  const lastTrade = trades.at(-1);
  if (!firstTrade || !lastTrade) return [];

  const tradeDates = new Set(trades.map(({ date }) => date));
  const emptySessions = bars
    .filter(({ date }) => firstTrade.date < date && date < lastTrade.date && !tradeDates.has(date))
    .map(({ date }) => ({ date, ...NO_TRADES }));
  return [...trades, ...emptySessions].sort((first, second) => (first.date < second.date ? -1 : 1));
}

export function countConsecutiveBuyDays(netShares: (number | null)[]): number | null {
  if (!isKnown(netShares.at(-1))) return null;
  let dayCount = 0;
  while ((netShares.at(-dayCount - 1) ?? 0) > 0) dayCount++;
  return dayCount;
}

/** Needs a stored row for every session, since a gap can also be a report that was not imported. */
function sumRecentNetShares(sessions: InstitutionalTrade[], storedTrades: InstitutionalTrade[]) {
  const days = sessions.slice(-NET_BUYING_SESSIONS).filter((day) => storedTrades.includes(day));
  if (days.length < NET_BUYING_SESSIONS) return null;
  return calculateSum(
    days.flatMap((day) => [day.foreign_net_shares, day.trust_net_shares, day.dealer_net_shares]),
  );
}

export function calculateMarginValues(balances: StockHistory['margin_balances']) {
  const margin = balances.at(-1);
  return {
    margin_utilization_pct: calculatePercent(margin?.margin_lots, margin?.margin_limit_lots),
    short_to_margin_pct: calculatePercent(margin?.short_lots, margin?.margin_lots),
  };
}

export function calculateChipFlowValues(history: StockHistory) {
  const sessions = fillSessions(history.trades, history.bars);
  const foreignShares = sessions.map((session) => session.foreign_net_shares);
  const trustShares = sessions.map((session) => session.trust_net_shares);
  return {
    foreign_net_lots: calculateRatio(foreignShares.at(-1), SHARES_PER_LOT),
    trust_net_lots: calculateRatio(trustShares.at(-1), SHARES_PER_LOT),
    dealer_net_lots: calculateRatio(sessions.at(-1)?.dealer_net_shares, SHARES_PER_LOT),
    foreign_consecutive_buy_days: countConsecutiveBuyDays(foreignShares),
    trust_consecutive_buy_days: countConsecutiveBuyDays(trustShares),
    institutional_net_20d_pct: calculatePercent(
      sumRecentNetShares(sessions, history.trades),
      history.issued_shares,
    ),
    foreign_holding_pct: history.foreign_holdings.at(-1)?.foreign_holding_pct,
    ...calculateMarginValues(history.margin_balances),
  };
}
