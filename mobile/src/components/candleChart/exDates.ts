import type { CandlePeriod, CandlesReply, PricedAction } from '@hongpan/core/candles/candleSchemas';
import { getPeriodKey } from '@hongpan/core/candles/periodKeys';
import { listExDateTypes, type ExDateType } from '@hongpan/core/events/exDateTypes';
import { getActionFactor } from '@hongpan/core/quotes/splitAdjustment';

export interface ExDate {
  /** The index of the candle whose period holds the ex-date. */
  index: number;
  type: ExDateType | 'split' | 'reduction';
  /** The cash per share of an `ex_dividend`, if that is known. */
  amount: number | null;
}

function listActionTypes(action: PricedAction): ExDate['type'][] {
  const distributionTypes = listExDateTypes(action);
  const factor = getActionFactor(action);
  if (distributionTypes.length > 0 || factor === 1) return distributionTypes;
  return [factor < 1 ? 'split' : 'reduction'];
}

/** Returns the ex-dates that fall within a candle, oldest first. */
export function listExDates({ items, actions }: CandlesReply, period: CandlePeriod): ExDate[] {
  const indexesByKey = new Map(items.map(({ date }, index) => [getPeriodKey(date, period), index]));
  return actions.flatMap((action) => {
    const index = indexesByKey.get(getPeriodKey(action.ex_date, period));
    if (index === undefined) return [];
    return listActionTypes(action).map((type) => ({
      index,
      type,
      amount: type === 'ex_dividend' ? action.cash_dividend : null,
    }));
  });
}
