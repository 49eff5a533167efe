import { getAdjustmentFactor, type ShareAction } from '../quotes/splitAdjustment';
import { calculateProduct } from './arithmetic';
import { getFilingDeadline, getQuarterEnd } from './filingDates';
import type { Statement, StockHistory } from './stockHistory';

/** Returns the actions that are known to change the number of shares. */
export function listSplits(actions: readonly ShareAction[]): ShareAction[] {
  return actions.filter(
    ({ shares_before, shares_after }) => shares_after && shares_before !== shares_after,
  );
}

/**
 * Restates EPS and book value per share in the shares of `history.date`.
 *
 * A company that splits between a quarter's end and its filing already reports that quarter's EPS
 * in the new shares. Filing dates are not stored, so the share count that EPS implies decides.
 */
export function restateStatements({ statements, actions, date }: StockHistory): Statement[] {
  const splits = listSplits(actions);
  if (splits.length === 0) return statements;

  let previousShareCount: number | null = null;
  return statements.map((statement) => {
    const { eps, net_income, book_value_per_share } = statement;
    const quarterEndFactor = getAdjustmentFactor(splits, getQuarterEnd(statement), date);
    const filingFactor = getAdjustmentFactor(splits, getFilingDeadline(statement), date);

    let epsFactor = quarterEndFactor;
    if (eps && net_income) {
      const reportedShareCount = net_income / eps;
      if (previousShareCount !== null) {
        const impliedFactor = reportedShareCount / previousShareCount;
        const isFiledAfterSplit =
          Math.abs(impliedFactor - filingFactor) < Math.abs(impliedFactor - quarterEndFactor);
        if (isFiledAfterSplit) epsFactor = filingFactor;
      }
      previousShareCount = reportedShareCount / epsFactor;
    }

    return {
      ...statement,
      eps: calculateProduct(eps, epsFactor),
      book_value_per_share: calculateProduct(book_value_per_share, quarterEndFactor),
    };
  });
}
