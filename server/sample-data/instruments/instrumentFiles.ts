import { instrumentKindSchema } from '@hongpan/core/instruments/instrumentSchemas';
import { marketSchema } from '@hongpan/core/markets/marketSchemas';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';

// Symbols, names, markets and sectors are facts. Every number is a rough level for the generator.
const commonRowSchema = z.object({
  symbol: z.string(),
  name: z.string(),
  name_en: z.string(),
  market: marketSchema,
  price: z.coerce.number(),
  shares_millions: z.coerce.number().default(0),
  aliases: z.string().optional(),
});

const stockRowSchema = commonRowSchema.extend({
  sector: z.string(),
  /** Of the trailing four quarters. */
  eps: z.coerce.number(),
  net_margin_pct: z.coerce.number().optional(),
});
export type StockRow = z.infer<typeof stockRowSchema>;

const etfRowSchema = commonRowSchema.extend({
  /** What the fund holds; see baskets.ts. */
  basket: z.string(),
  leverage: z.coerce.number(),
  yield_pct: z.coerce.number(),
  payouts_per_year: z.coerce.number(),
  expense_ratio: z.coerce.number(),
  issuer: z.string(),
  benchmark: z.string(),
});
export type EtfRow = z.infer<typeof etfRowSchema>;

const otherRowSchema = commonRowSchema.extend({
  kind: instrumentKindSchema,
  currency: z.string(),
  decimals: z.coerce.number(),
  volatility_pct: z.coerce.number(),
});
export type OtherRow = z.infer<typeof otherRowSchema>;

function readRows<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data } = Papa.parse(readFileSync(new URL(fileName, import.meta.url), 'utf8'), {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => cell || undefined,
  });
  return z.array(rowSchema).parse(data);
}

export function readInstrumentFiles() {
  return {
    stockRows: readRows('taiwan-stocks.csv', stockRowSchema),
    etfRows: readRows('taiwan-etfs.csv', etfRowSchema),
    otherRows: readRows('other-instruments.csv', otherRowSchema),
  };
}
