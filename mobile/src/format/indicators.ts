import type { IndicatorUnit } from '@hongpan/core/indicators/catalog/defineIndicators';
import { getIndicator, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { Language } from '../i18n/defineMessages';
import { getDirectionColor, type ColorName } from '../theme/colors';
import { getDisplayName } from './names';
import {
  formatLargeAmount,
  formatNumber,
  formatSignedNumber,
  MISSING_VALUE,
  type OptionalNumber,
} from './numbers';
import { formatPrice, formatVolume, type PricedInstrument } from './prices';

/** What follows a figure in each unit. The other units have no suffix. */
export const UNIT_SUFFIXES: Partial<Record<IndicatorUnit, Record<Language, string>>> = {
  percent: { en: '%', 'zh-TW': '%' },
  times: { en: 'x', 'zh-TW': '倍' },
  lots: { en: ' lots', 'zh-TW': ' 張' },
  days: { en: ' d', 'zh-TW': '天' },
  quarters: { en: ' qtr', 'zh-TW': '季' },
  years: { en: ' yr', 'zh-TW': '年' },
};

const MAX_PRICE_DECIMALS = 8;

const DECIMAL_RANGES: Partial<Record<IndicatorUnit, [min: number, max: number]>> = {
  price: [2, 3],
  lots: [0, 0],
  days: [0, 1],
  quarters: [0, 0],
  years: [0, 0],
};

export function getIndicatorName(key: IndicatorKey, language: Language): string {
  return getDisplayName(getIndicator(key), language);
}

export function getIndicatorDescription(key: IndicatorKey, language: Language): string {
  const { description, description_en } = getIndicator(key);
  return language === 'en' ? description_en : description;
}

export function getIndicatorColor(key: IndicatorKey, value: OptionalNumber): ColorName {
  return getDirectionColor(getIndicator(key).is_signed ? value : null);
}

export function formatIndicatorValue(
  key: IndicatorKey,
  value: OptionalNumber,
  instrument: PricedInstrument,
  language: Language,
): string {
  const { unit, is_signed } = getIndicator(key);
  if (typeof value !== 'number') return MISSING_VALUE;
  if (key === 'last') return formatPrice(value, instrument);
  if (key === 'change') return formatSignedNumber(value, 0, MAX_PRICE_DECIMALS);
  if (unit === 'shares') return formatVolume(value, instrument, language);
  if (unit === 'amount') return formatLargeAmount(value, language);

  const formatFigure = is_signed ? formatSignedNumber : formatNumber;
  const [minDecimals, maxDecimals] = DECIMAL_RANGES[unit] ?? [2, 2];
  return formatFigure(value, minDecimals, maxDecimals) + (UNIT_SUFFIXES[unit]?.[language] ?? '');
}
