import { z } from 'zod';
import { dateSchema, timestampSchema } from '../api/commonSchemas';

export const MAX_GROUP_NAME_LENGTH = 20;
export const MAX_COLUMN_COUNT = 20;
const MAX_HOLDING_AMOUNT = 1e12;
const MIN_TRADE_DATE = '1900-01-01';

/** Lowercased because PostgreSQL returns UUIDs in lowercase and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const groupNameSchema = z
  .string()
  .trim()
  .min(1)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not contain control characters or lone surrogates')
  .refine(
    (name) => [...name].length <= MAX_GROUP_NAME_LENGTH,
    `must have at most ${MAX_GROUP_NAME_LENGTH} code points`,
  );

export const columnKeysSchema = z
  .array(z.string().regex(/^\w{1,40}$/))
  .max(MAX_COLUMN_COUNT)
  .refine((keys) => new Set(keys).size === keys.length, 'must not repeat a key');

export const holdingAmountSchema = z.number().positive().max(MAX_HOLDING_AMOUNT);

export const tradeDateSchema = dateSchema.refine(
  (date) => date >= MIN_TRADE_DATE,
  `must be ${MIN_TRADE_DATE} or later`,
);

export const holdingFieldsSchema = z.object({
  shares: holdingAmountSchema,
  /** Per share, in the instrument's currency. */
  cost_price: holdingAmountSchema,
  bought_on: tradeDateSchema,
});

export const holdingSchema = holdingFieldsSchema.extend({ id: idSchema });
export type Holding = z.infer<typeof holdingSchema>;

export const saleFieldsSchema = z.object({
  /** As counted on `sold_on`, after any earlier split. */
  shares: holdingAmountSchema,
  sale_price: holdingAmountSchema,
  sold_on: tradeDateSchema,
});

export const saleSchema = saleFieldsSchema.extend({ id: idSchema });
export type Sale = z.infer<typeof saleSchema>;

export const watchItemSchema = z.object({
  id: idSchema,
  symbol: z.string(),
  added_at: timestampSchema,
  /** The purchases as they were typed. A sale does not change them. */
  holdings: z.array(holdingSchema),
  sales: z.array(saleSchema).default([]),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

/** Groups and their items are in display order. */
export const watchGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Lower for an older group. It decides which groups stay editable when VIP expires. */
  creation_index: z.number(),
  /** The keys of the columns that a VIP chose; empty for the default set. */
  columns: z.array(z.string()),
  items: z.array(watchItemSchema),
});
export type WatchGroup = z.infer<typeof watchGroupSchema>;
