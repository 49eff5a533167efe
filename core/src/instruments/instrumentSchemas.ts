import { z } from 'zod';
import { createListSchema, dateSchema } from '../api/commonSchemas';
import { marketSchema } from '../markets/marketSchemas';

export const MAX_SEARCH_QUERY_LENGTH = 100;

export const instrumentKindSchema = z.enum([
  'stock',
  'etf',
  'index',
  'fx',
  'commodity',
  'crypto',
  'adr',
]);
export type InstrumentKind = z.infer<typeof instrumentKindSchema>;

export const instrumentSchema = z.object({
  symbol: z.string(),
  /** The short name in Traditional Chinese, or the only name that the source gave. */
  name: z.string(),
  name_en: z.string().nullable(),
  kind: instrumentKindSchema,
  market: marketSchema,
  currency: z.string(),
  /** A Taiwan industry code; see markets/sectors.ts. */
  sector: z.string().nullable(),
});
export type Instrument = z.infer<typeof instrumentSchema>;

export const instrumentListSchema = createListSchema(instrumentSchema);

export const instrumentProfileSchema = instrumentSchema.extend({
  full_name: z.string().nullable(),
  listed_on: dateSchema.nullable(),
  issued_shares: z.number().nullable(),
  /** The split-adjusted range of the year that ends on the latest bar. */
  high_52w: z.number().nullable(),
  low_52w: z.number().nullable(),
});
export type InstrumentProfile = z.infer<typeof instrumentProfileSchema>;
