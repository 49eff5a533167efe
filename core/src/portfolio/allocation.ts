import Big from 'big.js';
import { groupBy } from '../collections/groupBy';
import { ADR_TERMS } from '../instruments/adrs';
import type { Instrument } from '../instruments/instrumentSchemas';
import { isTaiwanMarket } from '../markets/marketSchemas';
import { sumBy } from './amounts';
import type { Constituent } from './portfolioSchemas';
import type { PositionValue } from './positionValue';

type HeldInstrument = Pick<PositionValue, 'instrument' | 'marketValue'>;
type Company = Pick<Instrument, 'symbol' | 'name' | 'name_en'>;

/** A Taiwan sector, or the class of an instrument that has none. */
export type Category = { sector: string } | { assetClass: 'etf' | 'foreignStock' | 'other' };

export interface Exposure extends Company {
  directValue: Big;
  /** The user's part of what their ETFs hold of the company. */
  etfValue: Big;
  value: Big;
}

function isCompany({ kind }: Instrument): boolean {
  return kind === 'stock' || kind === 'adr';
}

function getCategory(instrument: Instrument): Category {
  if (instrument.kind === 'etf') return { assetClass: 'etf' };
  if (isCompany(instrument) && !isTaiwanMarket(instrument.market)) {
    return { assetClass: 'foreignStock' };
  }
  return instrument.sector === null ? { assetClass: 'other' } : { sector: instrument.sector };
}

export function getCategoryKey(category: Category): string {
  return 'sector' in category ? category.sector : category.assetClass;
}

/** Leaves out the parts without value, and puts the largest first. */
function rankByValue<Part extends { value: Big }>(parts: Part[]): Part[] {
  return parts
    .filter(({ value }) => value.gt(0))
    .sort((first, second) => second.value.cmp(first.value));
}

export function allocateBySector(
  holdings: readonly HeldInstrument[],
): { category: Category; value: Big }[] {
  const holdingsByKey = groupBy(holdings, ({ instrument }) =>
    getCategoryKey(getCategory(instrument)),
  );
  return rankByValue(
    [...holdingsByKey.values()].map((members) => ({
      category: getCategory(members[0].instrument),
      value: sumBy(members, (member) => member.marketValue),
    })),
  );
}

/** Returns the value of each company that is held, directly or through ETFs. An ADR is its company. */
export function calculateExposures(
  holdings: readonly HeldInstrument[],
  constituents: readonly Constituent[],
): Exposure[] {
  const valuesBySymbol = new Map(
    holdings.map(({ instrument, marketValue }) => [instrument.symbol, marketValue]),
  );
  const directParts = holdings
    .filter(({ instrument }) => isCompany(instrument))
    .map(({ instrument, marketValue }) => ({
      company: instrument,
      directValue: marketValue,
      etfValue: 0,
    }));
  const etfParts = constituents.map((constituent) => {
    const fundValue = valuesBySymbol.get(constituent.etf_symbol) ?? new Big(0);
    const etfValue = fundValue.times(constituent.weight).times(0.01);
    return { company: constituent, directValue: 0, etfValue };
  });

  const partsByCompany = groupBy(
    [...directParts, ...etfParts],
    ({ company }) => ADR_TERMS.get(company.symbol)?.homeSymbol ?? company.symbol,
  );
  return rankByValue(
    [...partsByCompany].map(([homeSymbol, parts]) => {
      const homePart = parts.find(({ company }) => company.symbol === homeSymbol) ?? parts[0];
      const { symbol, name, name_en } = homePart.company;
      const directValue = sumBy(parts, (part) => part.directValue);
      const etfValue = sumBy(parts, (part) => part.etfValue);
      return { symbol, name, name_en, directValue, etfValue, value: directValue.plus(etfValue) };
    }),
  );
}

/** Returns the value of the user's ETFs that `exposures` do not trace to a company. */
export function calculateUntracedValue(
  holdings: readonly HeldInstrument[],
  exposures: readonly Exposure[],
): Big {
  const funds = holdings.filter(({ instrument }) => instrument.kind === 'etf');
  const tracedValue = sumBy(exposures, (exposure) => exposure.etfValue);
  return sumBy(funds, (fund) => fund.marketValue).minus(tracedValue);
}
