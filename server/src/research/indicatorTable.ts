import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import {
  calculateClosingFigures,
  type ClosingFigures,
  type InstrumentFigures,
} from '@hongpan/core/indicators/closingFigures';
import { calculateQuoteValues } from '@hongpan/core/indicators/formulas/quoteValues';
import type { IndicatorValues } from '@hongpan/core/indicators/indicatorCatalog';
import { createEmptyHistory } from '@hongpan/core/indicators/stockHistory';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { isTaiwanStock } from '@hongpan/core/research/coverage';
import type { QuoteCache } from '../quotes/quoteCache';
import { Screener } from './screener';

/** Every instrument's indicators as of one close, joined to the live quotes. */
export class IndicatorTable {
  readonly taiwanStocks: InstrumentFigures[];
  readonly screener: Screener;
  private readonly instrumentsBySymbol: ReadonlyMap<string, Instrument>;

  constructor(
    readonly closeDate: string,
    instruments: Instrument[],
    private readonly figuresBySymbol: ReadonlyMap<string, ClosingFigures>,
    private readonly quotes: QuoteCache,
  ) {
    this.instrumentsBySymbol = indexBySymbol(instruments);
    this.taiwanStocks = instruments
      .filter(isTaiwanStock)
      .map((instrument) => ({ instrument, figures: this.getFigures(instrument.symbol) }));
    this.screener = new Screener(this.taiwanStocks, quotes);
  }

  /** An instrument without stored records has a null for every value. */
  getFigures(symbol: string): ClosingFigures {
    return (
      this.figuresBySymbol.get(symbol) ??
      calculateClosingFigures(createEmptyHistory(symbol, this.closeDate))
    );
  }

  getValues(symbol: string): IndicatorValues {
    const figures = this.getFigures(symbol);
    const kind = this.instrumentsBySymbol.get(symbol)?.kind;
    const quoteValues = calculateQuoteValues(this.quotes.findQuote(symbol), figures, kind);
    return { ...quoteValues, ...figures.values };
  }
}
