import { calculateDifference, calculateProduct, calculateSum } from '../indicators/arithmetic';
import { countConsecutiveBuyDays } from '../indicators/formulas/chipFlowValues';
import type { InstitutionalTrade } from '../indicators/stockHistory';
import { investorSchema, type NetBuying, type TradeDay } from './chipFlowSchemas';

export function addTotalNetShares(trade: InstitutionalTrade): TradeDay {
  const netShares = [trade.foreign_net_shares, trade.trust_net_shares, trade.dealer_net_shares];
  return { ...trade, total_net_shares: calculateSum(netShares) };
}

function sumLastSessions(netShares: (number | null)[], sessionCount: number): number | null {
  return netShares.length < sessionCount ? null : calculateSum(netShares.slice(-sessionCount));
}

/** `sessions` are oldest first. A sum is null if there are fewer of them than it spans. */
export function summarizeNetBuying(sessions: readonly InstitutionalTrade[]): NetBuying[] {
  const days = sessions.map(addTotalNetShares);
  return investorSchema.options.map((investor) => {
    const netShares = days.map((day) => day[`${investor}_net_shares`]);
    const soldShares = netShares.map((shares) => calculateProduct(shares, -1));
    return {
      investor,
      net_shares_5d: sumLastSessions(netShares, 5),
      net_shares_20d: sumLastSessions(netShares, 20),
      consecutive_days: calculateDifference(
        countConsecutiveBuyDays(netShares),
        countConsecutiveBuyDays(soldShares),
      ),
    };
  });
}
