import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { Queryable } from '../database/pool';
import { findCrossInstrument } from '../fx/crossInstruments';
import { HttpError } from '../http/httpError';
import type { ReloadableCache } from '../marketData/cacheReloader';
import { INSTRUMENT_COLUMNS } from './instrumentTable';

/** Every instrument, in memory. */
export class InstrumentCatalog implements ReloadableCache {
  private instrumentsBySymbol = new Map<string, Instrument>();

  constructor(private readonly database: Queryable) {}

  async reload(): Promise<void> {
    const { rows } = await this.database.query<Instrument>(
      `SELECT ${INSTRUMENT_COLUMNS} FROM instruments ORDER BY symbol`,
    );
    this.instrumentsBySymbol = indexBySymbol(rows);
  }

  /** Leaves out the currency crosses, which only `findInstrument` derives. */
  listInstruments(): Instrument[] {
    return [...this.instrumentsBySymbol.values()];
  }

  findInstrument(symbol: string): Instrument | undefined {
    return (
      this.instrumentsBySymbol.get(symbol) ?? findCrossInstrument(symbol, this.instrumentsBySymbol)
    );
  }

  /** Throws a 404 HttpError for an unknown symbol. */
  requireInstrument(symbol: string): Instrument {
    const instrument = this.findInstrument(symbol);
    if (!instrument) throw new HttpError(404, 'not_found', `No instrument has symbol ${symbol}.`);
    return instrument;
  }
}
