import { z } from 'zod';
import { createListSchema } from '../api/commonSchemas';

const currencySchema = z.object({
  code: z.string(),
  name: z.string(),
  name_en: z.string(),
  /** The number of decimals in an amount of money. */
  decimals: z.number(),
});
export type Currency = z.infer<typeof currencySchema>;

export const currencyListSchema = createListSchema(currencySchema);
