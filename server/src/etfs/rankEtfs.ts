import {
  calculateLiveReturn,
  calculateNavFigures,
  calculatePayoutFigures,
  type EtfHistory,
} from '@hongpan/core/etfs/etfFigures';
import type { EtfMetric, EtfRanking, RankedEtf, ReturnPeriod } from '@hongpan/core/etfs/etfSchemas';
import { inferPayoutFrequency } from '@hongpan/core/etfs/payouts';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { getRankingDate } from '@hongpan/core/quotes/priceDates';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';

export interface QuotedEtf {
  instrument: Instrument;
  quote: Quote;
  history: EtfHistory;
}

/** A fund whose value is null is left out, and so is one that paid nothing from a payout ranking. */
const VALUE_GETTERS: Record<EtfMetric, (etf: QuotedEtf, period: ReturnPeriod) => number | null> = {
  performance: ({ history, quote }, period) => calculateLiveReturn(history, quote, period),
  payout: ({ history, quote }) => calculatePayoutFigures(history, quote).payout || null,
  yield: ({ history, quote }) => calculatePayoutFigures(history, quote).yield_pct || null,
  change: ({ quote }) => quote.change_pct,
  premium: ({ history, quote }) => calculateNavFigures(history, quote).premium_pct,
};

export function rankEtfs(etfs: readonly QuotedEtf[], ranking: EtfRanking): RankedEtf[] {
  const candidates = ranking.sort_by === 'change' ? selectRankingDay(etfs) : etfs;
  const direction = ranking.order === 'asc' ? 1 : -1;

  return candidates
    .flatMap((etf) => {
      const value = VALUE_GETTERS[ranking.sort_by](etf, ranking.period);
      return value === null ? [] : createRankedEtf(etf, value);
    })
    .sort((first, second) => direction * (first.value - second.value));
}

function selectRankingDay(etfs: readonly QuotedEtf[]): QuotedEtf[] {
  const rankingDate = getRankingDate(etfs.map(({ quote }) => quote));
  return etfs.filter(({ quote }) => quote.trading_date === rankingDate);
}

function createRankedEtf({ instrument, quote, history }: QuotedEtf, value: number): RankedEtf {
  return {
    ...quote,
    ...instrument,
    value,
    payout_frequency: inferPayoutFrequency(history.actions, history.as_of),
    nav_date: history.latest_nav?.date ?? null,
  };
}
