import { z } from 'zod';
import { symbolSchema } from '../instruments/symbols';

export const MAX_TICKS_PER_REQUEST = 5_000;

// The bounds keep a change in percent finite.
const priceSchema = z.number('must be a number from 1e-12 to 1e12').min(1e-12).max(1e12);

export const tickSchema = z.object({
  symbol: symbolSchema,
  last: priceSchema,
  /** The day's total, in shares. */
  volume: z.int().nonnegative().nullish(),
  ts: z.iso.datetime({ offset: true, error: 'must be an ISO 8601 timestamp with Z or an offset' }),
  delayed: z.boolean().nullish(),
  /** The day's figures as the source publishes them, which take precedence over computed ones. */
  reference_price: priceSchema.nullish(),
  open: priceSchema.nullish(),
  high: priceSchema.nullish(),
  low: priceSchema.nullish(),
  /** Null states that the instrument has no daily limit. */
  upper_limit: priceSchema.nullish(),
  lower_limit: priceSchema.nullish(),
});
export type Tick = z.infer<typeof tickSchema>;

export const ingestResultSchema = z.object({
  accepted_count: z.number(),
  /** Valid ticks that were older than their symbol's quote. */
  stale_count: z.number(),
  rejected: z.array(z.object({ index: z.number(), message: z.string() })),
});
export type IngestResult = z.infer<typeof ingestResultSchema>;
