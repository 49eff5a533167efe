import type { TradingCalendar } from '@hongpan/core/markets/tradingCalendar';
import type { MarketRecords } from '../src/marketData/marketRecords';
import { createExDatePeriod } from '../src/marketData/reportedPeriods';
import { convertToInstrumentRecord } from './bundledInstruments';
import { generateChipFlows } from './chipFlows';
import { requireEntry } from './collections';
import { generateCompanyRecords } from './companies/companyRecords';
import { generateMarketEvents } from './companies/marketEvents';
import { listReportingPeriods } from './companies/reportingPeriods';
import { convertToEtfFacts, generateEtfNavs, listTopHoldings } from './etfRecords';
import {
  SAMPLE_INSTRUMENTS,
  TAIWAN_ETFS,
  TAIWAN_STOCKS,
  type SampleInstrument,
} from './instruments/sampleInstruments';
import { generateNews } from './news/generateNews';
import { generatePriceHistories } from './prices/priceHistories';
import { createTimeline } from './timeline';

/** Generates every table as of `time` (epoch milliseconds). Equal arguments give equal records. */
export function generateSampleData(calendar: TradingCalendar, time: number): MarketRecords {
  const timeline = createTimeline(calendar, time);
  const historiesBySymbol = generatePriceHistories(timeline);
  const getHistory = ({ symbol }: SampleInstrument) => requireEntry(historiesBySymbol, symbol);
  const histories = SAMPLE_INSTRUMENTS.map(getHistory);

  const periods = listReportingPeriods(timeline);
  const companies = TAIWAN_STOCKS.map((stock) =>
    generateCompanyRecords(stock, getHistory(stock), periods),
  );
  const chipFlows = [...TAIWAN_STOCKS, ...TAIWAN_ETFS].map((security) =>
    generateChipFlows(security, getHistory(security)),
  );

  const records: MarketRecords = {
    instruments: SAMPLE_INSTRUMENTS.map((instrument) => ({
      ...convertToInstrumentRecord(instrument),
      issued_shares: instrument.shareCount || null,
    })),
    daily_bars: histories.flatMap(({ bars }) => bars),
    intraday_bars: histories.flatMap(({ intradayBars }) => intradayBars),
    corporate_actions: histories.flatMap(({ actions }) => actions),
    reported_periods: timeline.dates
      .filter((date) => date.endsWith('-01'))
      .flatMap((date) => [createExDatePeriod('TWSE', date), createExDatePeriod('TPEX', date)]),
    monthly_revenue: companies.flatMap(({ monthlyRevenue }) => monthlyRevenue),
    statements: companies.flatMap(({ statements }) => statements),
    ratios: companies.flatMap(({ ratios }) => ratios),
    market_events: TAIWAN_STOCKS.flatMap((stock) => generateMarketEvents(stock, timeline)),
    institutional_trades: chipFlows.flatMap(({ trades }) => trades),
    foreign_holdings: chipFlows.flatMap(({ foreignHoldings }) => foreignHoldings),
    margin_balances: chipFlows.flatMap(({ marginBalances }) => marginBalances),
    etf_facts: TAIWAN_ETFS.map(convertToEtfFacts),
    etf_navs: TAIWAN_ETFS.flatMap((etf) => generateEtfNavs(etf, getHistory(etf))),
    etf_holdings: TAIWAN_ETFS.flatMap(listTopHoldings),
  };
  return { ...records, ...generateNews(records, historiesBySymbol, timeline) };
}
