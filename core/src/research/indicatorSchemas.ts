import { z } from 'zod';
import { createListSchema, dateSchema } from '../api/commonSchemas';
import { indicatorKeySchema, type IndicatorKey } from '../indicators/indicatorCatalog';
import { instrumentSchema } from '../instruments/instrumentSchemas';

/** The fields of Compare that need no subscription. */
export const FREE_COMPARISON_KEYS: readonly IndicatorKey[] = [
  'last',
  'change_pct',
  'pe',
  'dividend_yield_pct',
  'eps',
];

/** How recent each kind of record behind an instrument's indicators is. */
export const dataDatesSchema = z.object({
  close_date: dateSchema.nullable(),
  /** Such as `2026Q3`. */
  statement_quarter: z.string().nullable(),
  revenue_month: z.string().nullable(),
  /** That of the institutional trades. */
  chip_flow_date: dateSchema.nullable(),
  foreign_holding_date: dateSchema.nullable(),
  margin_date: dateSchema.nullable(),
});
export type DataDates = z.infer<typeof dataDatesSchema>;

export const indicatorValuesSchema = z.partialRecord(indicatorKeySchema, z.number().nullable());
export type PartialIndicatorValues = z.infer<typeof indicatorValuesSchema>;

export const indicatorValuesListSchema = createListSchema(
  z.object({ symbol: z.string(), values: indicatorValuesSchema }),
);

const comparisonItemSchema = z.object({
  key: indicatorKeySchema,
  /** One value for each instrument. Null where the field needs a subscription. */
  values: z.array(z.number().nullable()).nullable(),
});
export type ComparisonItem = z.infer<typeof comparisonItemSchema>;

export const comparisonSchema = createListSchema(comparisonItemSchema).extend({
  instruments: z.array(instrumentSchema.extend({ as_of: dataDatesSchema })),
});
export type Comparison = z.infer<typeof comparisonSchema>;
