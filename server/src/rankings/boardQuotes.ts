import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { BOARD_MARKETS, type Board } from '@hongpan/core/markets/marketSchemas';
import { getRankingDate } from '@hongpan/core/quotes/priceDates';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { ReloadableCache } from '../marketData/cacheReloader';
import type { ServerContext } from '../serverContext';

export interface BoardQuote {
  instrument: Instrument;
  quote: Quote;
  issuedShares: number | null;
  /** True if the quote is from the day that the board's rankings describe. */
  isCurrent: boolean;
}

/** Joins the securities of a Taiwan board, without its indices, to their live quotes. */
export class BoardQuotes implements ReloadableCache {
  private issuedSharesBySymbol = new Map<string, number>();

  constructor(private readonly context: Pick<ServerContext, 'pool' | 'instruments' | 'quotes'>) {}

  async reload(): Promise<void> {
    const { rows } = await this.context.pool.query<{ symbol: string; issued_shares: number }>(
      'SELECT symbol, issued_shares FROM instruments WHERE issued_shares > 0',
    );
    this.issuedSharesBySymbol = new Map(rows.map((row) => [row.symbol, row.issued_shares]));
  }

  listSecurities(board: Board): BoardQuote[] {
    const securities = this.context.instruments
      .listInstruments()
      .filter(({ market, kind }) => market === BOARD_MARKETS[board] && kind !== 'index')
      .flatMap((instrument) => {
        const quote = this.context.quotes.findQuote(instrument.symbol);
        return quote ? { instrument, quote } : [];
      });
    const boardDate = getRankingDate(securities.map(({ quote }) => quote));

    return securities.map(({ instrument, quote }) => ({
      instrument,
      quote,
      issuedShares: this.issuedSharesBySymbol.get(instrument.symbol) ?? null,
      isCurrent: quote.trading_date === boardDate,
    }));
  }

  listStocks(board: Board): BoardQuote[] {
    return this.listSecurities(board).filter(({ instrument }) => instrument.kind === 'stock');
  }
}
