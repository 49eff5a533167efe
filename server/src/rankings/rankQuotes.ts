import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { RankingOrder } from '@hongpan/core/quotes/rankingSchemas';
import type { BoardQuote } from './boardQuotes';

const SCORE_GETTERS: Record<RankingOrder, (quote: Quote) => number> = {
  volume: (quote) => quote.volume ?? 0,
  gainers: (quote) => quote.change_pct ?? 0,
  losers: (quote) => -(quote.change_pct ?? 0),
};

/** Only a positive score ranks, so a stock that fell is never among the gainers. */
export function rankQuotes(securities: readonly BoardQuote[], order: RankingOrder): BoardQuote[] {
  const getScore = SCORE_GETTERS[order];
  return securities
    .filter(({ quote, isCurrent }) => isCurrent && getScore(quote) > 0)
    .sort((first, second) => getScore(second.quote) - getScore(first.quote));
}
