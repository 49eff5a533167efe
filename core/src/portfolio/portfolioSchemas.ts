import { z } from 'zod';
import { createListSchema, dateSchema } from '../api/commonSchemas';

export const corporateActionSchema = z.object({
  ex_date: dateSchema,
  /** Per share held before the ex-date. Null if the amount is unknown. */
  cash_dividend: z.number().nullable(),
  payment_date: dateSchema.nullable(),
  /** A holder of `shares_before` shares owns `shares_after`. Null if the ratio is unknown. */
  shares_before: z.number().nullable(),
  shares_after: z.number().nullable(),
});
export type CorporateAction = z.infer<typeof corporateActionSchema>;

export const actionHistoriesSchema = z.object({
  /** The date in Taipei on which the server read the actions. */
  as_of: dateSchema,
  data_version: z.number(),
  /** One for each requested symbol. Its actions are oldest first, and include announced ones. */
  items: z.array(z.object({ symbol: z.string(), actions: z.array(corporateActionSchema) })),
});
export type ActionHistories = z.infer<typeof actionHistoriesSchema>;
export type ActionHistory = ActionHistories['items'][number];

const constituentSchema = z.object({
  etf_symbol: z.string(),
  symbol: z.string(),
  name: z.string(),
  name_en: z.string().nullable(),
  /** 57.5 means 57.5% of the fund. */
  weight: z.number(),
});
export type Constituent = z.infer<typeof constituentSchema>;

export const constituentListSchema = createListSchema(constituentSchema);
