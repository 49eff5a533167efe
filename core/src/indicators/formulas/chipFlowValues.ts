import { SHARES_PER_LOT } from '../../markets/lots';
import { calculatePercent, calculateRatio, calculateSum, isKnown } from '../arithmetic';
import type { InstitutionalTrade, StockHistory } from '../stockHistory';
import { countStreak } from '../streaks';

const NET_BUYING_SESSIONS = 20;

export function countConsecutiveBuyDays(netShares: (number | null)[]): number | null {
  return countStreak(netShares.map((shares) => (isKnown(shares) ? shares > 0 : null)));
}

function sumRecentNetShares(sessions: InstitutionalTrade[]): number | null {
  if (sessions.length < NET_BUYING_SESSIONS) return null;
  return calculateSum(
    sessions
      .slice(-NET_BUYING_SESSIONS)
      .flatMap((day) => [day.foreign_net_shares, day.trust_net_shares, day.dealer_net_shares]),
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
  const sessions = history.trades;
  const foreignShares = sessions.map((session) => session.foreign_net_shares);
  const trustShares = sessions.map((session) => session.trust_net_shares);
  return {
    foreign_net_lots: calculateRatio(foreignShares.at(-1), SHARES_PER_LOT),
    trust_net_lots: calculateRatio(trustShares.at(-1), SHARES_PER_LOT),
    dealer_net_lots: calculateRatio(sessions.at(-1)?.dealer_net_shares, SHARES_PER_LOT),
    foreign_consecutive_buy_days: countConsecutiveBuyDays(foreignShares),
    trust_consecutive_buy_days: countConsecutiveBuyDays(trustShares),
    institutional_net_20d_pct: calculatePercent(
      sumRecentNetShares(sessions),
      history.issued_shares,
    ),
    foreign_holding_pct: history.foreign_holdings.at(-1)?.foreign_holding_pct,
    ...calculateMarginValues(history.margin_balances),
  };
}
