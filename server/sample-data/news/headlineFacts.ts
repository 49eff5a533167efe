import { groupBy } from '@hongpan/core/collections/groupBy';
import { adjustBars } from '@hongpan/core/quotes/splitAdjustment';
import type { MarketRecords } from '../../src/marketData/marketRecords';
import { requireEntry, requireItem } from '../collections';
import type { SampleInstrument } from '../instruments/sampleInstruments';
import type { SampleBar } from '../prices/dailyBars';
import type { PriceHistory } from '../prices/priceHistories';

const BAR_COUNT = 250;

/** What is known of one instrument when `date` begins. Every list runs from oldest to newest. */
export interface HeadlineFacts {
  instrument: SampleInstrument;
  date: string;
  /** A year of split-adjusted bars. */
  bars: SampleBar[];
  /** The instrument's own rows of the other tables. */
  records: MarketRecords;
}

/** Null where the instrument lacks the figure, so that a topic has the same index on every day. */
export type Headline = string | null;

function createRowLookup<Row extends { symbol: string }>(rows: Row[] = []) {
  const rowsBySymbol = groupBy(rows, (row) => row.symbol);
  return (symbol: string): Row[] => rowsBySymbol.get(symbol) ?? [];
}

export function createFactsLookup(
  records: MarketRecords,
  historiesBySymbol: Map<string, PriceHistory>,
): (instrument: SampleInstrument, date: string) => HeadlineFacts {
  const getTrades = createRowLookup(records.institutional_trades);
  const getMarginBalances = createRowLookup(records.margin_balances);
  const getForeignHoldings = createRowLookup(records.foreign_holdings);
  const getRatios = createRowLookup(records.ratios);
  const getRevenue = createRowLookup(records.monthly_revenue);
  const getStatements = createRowLookup(records.statements);
  const getEvents = createRowLookup(records.market_events);

  return (instrument, date) => {
    const { symbol } = instrument;
    const isPast = (row: { date: string }) => row.date < date;
    const history = requireEntry(historiesBySymbol, symbol);
    const bars = history.bars.slice(-BAR_COUNT).filter(isPast);
    return {
      instrument,
      date,
      bars: adjustBars(bars, history.actions, requireItem(bars, -1).date),
      records: {
        institutional_trades: getTrades(symbol).filter(isPast),
        margin_balances: getMarginBalances(symbol).filter(isPast),
        foreign_holdings: getForeignHoldings(symbol).filter(isPast),
        ratios: getRatios(symbol).filter(isPast),
        monthly_revenue: getRevenue(symbol),
        statements: getStatements(symbol),
        market_events: getEvents(symbol),
        corporate_actions: history.actions,
      },
    };
  };
}
