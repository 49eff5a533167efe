import { getIndicator, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import { SHARES_PER_LOT } from '@hongpan/core/markets/lots';
import { parseTypedNumber } from '@hongpan/core/numbers/parseTypedNumber';
import { screenRuleSchema, type ScreenRule } from '@hongpan/core/research/screenerSchemas';
import Big from 'big.js';
import { z } from 'zod';
import { UNIT_SUFFIXES } from '../../format/indicators';
import { formatNumber, type OptionalNumber } from '../../format/numbers';
import type { Language } from '../../i18n/defineMessages';

interface InputUnit {
  /** How many of the API's units one typed unit is. */
  size: number;
  suffix: string;
}

const AMOUNT_INPUT_UNITS: Record<Language, InputUnit> = {
  en: { size: 1e6, suffix: 'M' },
  'zh-TW': { size: 1e8, suffix: '億' },
};

/** Investors type volume in lots and amounts in 億 or millions; the API takes shares and TWD. */
export function getInputUnit(key: IndicatorKey, language: Language): InputUnit {
  const { unit } = getIndicator(key);
  if (unit === 'amount') return AMOUNT_INPUT_UNITS[language];
  const suffix = UNIT_SUFFIXES[unit === 'shares' ? 'lots' : unit]?.[language] ?? '';
  return { size: unit === 'shares' ? SHARES_PER_LOT : 1, suffix };
}

export function convertToFormValues({ indicator, min, max }: ScreenRule, language: Language) {
  const { size } = getInputUnit(indicator, language);
  const convertBound = (bound: OptionalNumber) =>
    typeof bound === 'number' ? new Big(bound).div(size).toFixed() : '';
  return { min: convertBound(min), max: convertBound(max) };
}

/** Parses the two typed bounds into a rule, of which one may be blank. */
export function createRuleFormSchema(indicator: IndicatorKey, language: Language) {
  const { size } = getInputUnit(indicator, language);
  const boundSchema = z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : parseTypedNumber(text)))
    .pipe(z.number().optional())
    .transform((bound) => bound && new Big(bound).times(size).toNumber());

  return z
    .object({ min: boundSchema, max: boundSchema })
    .refine(({ min, max }) => min !== undefined || max !== undefined, { path: ['min'] })
    .transform((bounds): ScreenRule => ({ indicator, ...bounds }))
    .pipe(screenRuleSchema);
}

/** Returns `≥ 5%`, `≤ 15x` or `10 – 20%`, or null for a rule without bounds. */
export function formatRuleRange({ indicator, min, max }: ScreenRule, language: Language) {
  const { size, suffix } = getInputUnit(indicator, language);
  const [minText, maxText] = [min, max].map(
    (bound) => typeof bound === 'number' && formatNumber(bound / size, 0, 6),
  );
  if (minText && maxText) return `${minText} – ${maxText}${suffix}`;
  if (minText) return `≥ ${minText}${suffix}`;
  return maxText ? `≤ ${maxText}${suffix}` : null;
}
