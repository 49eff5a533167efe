import type { Instrument } from '../instruments/instrumentSchemas';
import type { Market } from '../markets/marketSchemas';
import type { Quote } from '../quotes/quoteSchemas';
import { sumBy } from './amounts';
import type { Position } from './position';
import {
  findRate,
  valuePosition,
  type Amounts,
  type MarketPrices,
  type PositionValue,
} from './positionValue';
import { calculateSettledAmounts, type SettledAmounts } from './settledAmounts';

export interface ValuationTerms {
  brokerDiscount: number;
  markets: readonly { market: Market; latest_trading_date: string }[];
}

export interface PortfolioValue {
  positionValues: PositionValue[];
  /** The sums of `positionValues`, or null if there is none. */
  totals: Amounts | null;
  /** The symbols that are in no total, because their price or exchange rate is unknown. */
  unpricedSymbols: string[];
}

interface Entry {
  position: Position;
  settledAmounts: SettledAmounts;
  /** What `value` was calculated from. */
  inputs: { instrument?: Instrument; quote?: Quote; rate?: number };
  value: PositionValue | null;
}

function sumAmounts(values: PositionValue[]): Amounts {
  const dayProfits = values.flatMap((value) => value.dayProfit ?? []);
  return {
    marketValue: sumBy(values, (value) => value.marketValue),
    cost: sumBy(values, (value) => value.cost),
    unrealizedProfit: sumBy(values, (value) => value.unrealizedProfit),
    unrealizedCharges: sumBy(values, (value) => value.unrealizedCharges),
    investment: sumBy(values, (value) => value.investment),
    realizedProfit: sumBy(values, (value) => value.realizedProfit),
    realizedCharges: sumBy(values, (value) => value.realizedCharges),
    dividendIncome: sumBy(values, (value) => value.dividendIncome),
    dayProfit: dayProfits.length > 0 ? sumBy(dayProfits, (profit) => profit) : null,
  };
}

/** Values positions as prices change. A position is valued again only when its own prices change. */
export class PortfolioValuer {
  private readonly entries: Entry[];
  private latest: (MarketPrices & { value: PortfolioValue }) | null = null;

  constructor(
    positions: readonly Position[],
    private readonly terms: ValuationTerms,
  ) {
    this.entries = positions.map((position) => ({
      position,
      settledAmounts: calculateSettledAmounts(position, terms.brokerDiscount),
      inputs: {},
      value: null,
    }));
  }

  /** Returns the same object for the same `quotes` and `instruments`. */
  getValue({ quotes, instruments }: MarketPrices): PortfolioValue {
    if (this.latest?.quotes === quotes && this.latest.instruments === instruments) {
      return this.latest.value;
    }

    for (const entry of this.entries) this.updateEntry(entry, { quotes, instruments });
    const positionValues = this.entries.flatMap((entry) => entry.value ?? []);
    const value = {
      positionValues,
      totals: positionValues.length > 0 ? sumAmounts(positionValues) : null,
      unpricedSymbols: this.entries.flatMap((entry) => (entry.value ? [] : entry.position.symbol)),
    };
    this.latest = { quotes, instruments, value };
    return value;
  }

  private updateEntry(entry: Entry, { quotes, instruments }: MarketPrices): void {
    const { position, settledAmounts, inputs } = entry;
    const instrument = instruments[position.symbol];
    const quote = quotes[position.symbol];
    const rate = findRate(position.symbol, { quotes, instruments });
    if (instrument === inputs.instrument && quote === inputs.quote && rate === inputs.rate) return;

    entry.inputs = { instrument, quote, rate };
    entry.value = null;
    if (!instrument || rate === undefined) return;

    const { markets, brokerDiscount } = this.terms;
    const status = markets.find(({ market }) => market === instrument.market);
    const prices = { instrument, quote, rate, latestTradingDate: status?.latest_trading_date };
    entry.value = valuePosition(position, settledAmounts, prices, brokerDiscount);
  }
}
