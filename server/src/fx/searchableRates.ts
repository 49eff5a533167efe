import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import { getCurrency } from '@hongpan/core/fx/currencies';
import { getLegCurrency, parsePairSymbol } from '@hongpan/core/fx/currencyPairs';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import type { SearchableInstrument } from '../search/searchIndex';
import { findCrossInstrument } from './crossInstruments';

/** Makes a search for a currency, such as 日幣 or USD, find its TWD rate first. */
export function addTwdRates(instruments: readonly SearchableInstrument[]): SearchableInstrument[] {
  return insertTwdCrosses(instruments).map(addCurrencyAliases);
}

/** Each cross goes before its USD leg, and shares that leg's aliases. */
function insertTwdCrosses(instruments: readonly SearchableInstrument[]): SearchableInstrument[] {
  const instrumentsBySymbol = indexBySymbol<Instrument>(instruments);
  return instruments.flatMap((instrument) => {
    const code = getLegCurrency(instrument.symbol);
    const cross = code && findCrossInstrument(`${code}TWD`, instrumentsBySymbol);
    if (!cross) return instrument;

    instrumentsBySymbol.set(cross.symbol, cross);
    return [{ ...cross, full_name: null, aliases: instrument.aliases }, instrument];
  });
}

function addCurrencyAliases(instrument: SearchableInstrument): SearchableInstrument {
  const pair = parsePairSymbol(instrument.symbol);
  if (pair?.counter !== 'TWD') return instrument;

  const { code, name, name_en } = getCurrency(pair.base);
  const aliases = [code, name, name_en, instrument.aliases].filter((alias) => alias !== null);
  return { ...instrument, aliases: aliases.join('|') };
}
