import { z } from 'zod';
import { createListSchema, dateSchema, timestampSchema } from '../api/commonSchemas';
import { instrumentSchema } from '../instruments/instrumentSchemas';

export const quoteSchema = z.object({
  symbol: z.string(),
  last: z.number(),
  /** Measured from `reference_price`; null while that is unknown. */
  change: z.number().nullable(),
  /** 1.5 means 1.5%. */
  change_pct: z.number().nullable(),
  /** The day's total, in shares. */
  volume: z.number().nullable(),
  ts: timestampSchema,
  delayed: z.boolean(),
  trading_date: dateSchema,
  open: z.number().nullable(),
  high: z.number().nullable(),
  low: z.number().nullable(),
  /** The previous close, as the exchange adjusts it on an ex-date or split. */
  reference_price: z.number().nullable(),
  /** Null where the instrument has no daily limit, or the limit is unknown. */
  upper_limit: z.number().nullable(),
  lower_limit: z.number().nullable(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const quoteListSchema = createListSchema(quoteSchema);

/** A quote with its instrument's fields, for lists whose members the server chooses. */
export const namedQuoteSchema = quoteSchema.extend(instrumentSchema.shape);
export type NamedQuote = z.infer<typeof namedQuoteSchema>;

export const namedQuoteListSchema = createListSchema(namedQuoteSchema);
