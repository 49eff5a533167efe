import { z } from 'zod';
import { EFFICIENCY_INDICATORS, SAFETY_INDICATORS } from './catalog/balanceSheetIndicators';
import { CHIP_FLOW_INDICATORS } from './catalog/chipFlowIndicators';
import type { IndicatorDefinition } from './catalog/defineIndicators';
import { GROWTH_INDICATORS, PROFIT_INDICATORS } from './catalog/earningsIndicators';
import { QUOTE_INDICATORS } from './catalog/quoteIndicators';
import { TECHNICAL_INDICATORS } from './catalog/technicalIndicators';
import { VALUE_INDICATORS } from './catalog/valueIndicators';

/** The one catalog behind the screener, Compare, custom columns and the health check. */
export const INDICATORS = [
  ...QUOTE_INDICATORS,
  ...TECHNICAL_INDICATORS,
  ...CHIP_FLOW_INDICATORS,
  ...VALUE_INDICATORS,
  ...PROFIT_INDICATORS,
  ...GROWTH_INDICATORS,
  ...SAFETY_INDICATORS,
  ...EFFICIENCY_INDICATORS,
];

export type IndicatorKey = (typeof INDICATORS)[number]['key'];
export type Indicator = IndicatorDefinition<IndicatorKey>;

/** The indicators that follow the live quote. The others are as of the last close. */
export type QuoteIndicatorKey = (typeof QUOTE_INDICATORS)[number]['key'];
export type ClosingIndicatorKey = Exclude<IndicatorKey, QuoteIndicatorKey>;

export type IndicatorValues<Key extends IndicatorKey = IndicatorKey> = Record<Key, number | null>;

const INDICATORS_BY_KEY = Object.fromEntries(
  INDICATORS.map((indicator) => [indicator.key, indicator]),
) as Record<IndicatorKey, Indicator>;

export const indicatorKeySchema = z.enum(
  INDICATORS.map(({ key }) => key),
  { error: ({ input }) => `must be a key of GET /indicators, received ${JSON.stringify(input)}` },
);

export function getIndicator(key: IndicatorKey): Indicator {
  return INDICATORS_BY_KEY[key];
}

export function isIndicatorKey(key: string): key is IndicatorKey {
  return Object.hasOwn(INDICATORS_BY_KEY, key);
}

export function isQuoteIndicatorKey(key: IndicatorKey): key is QuoteIndicatorKey {
  return getIndicator(key).category === 'quote';
}
