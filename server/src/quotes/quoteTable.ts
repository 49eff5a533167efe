import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import { calculateChange, type QuoteRow } from '@hongpan/core/quotes/priceChange';
import type { Quote } from '@hongpan/core/quotes/quoteSchemas';
import type { Queryable } from '../database/pool';

export function convertToQuote(row: QuoteRow): Quote {
  const { change, change_pct } = calculateChange(row.last, row.reference_price);
  // With the spread first, V8 would give each quote its own hidden class and read it slowly.
  return { change, change_pct, ...row };
}

export async function selectAllQuotes(database: Queryable): Promise<Quote[]> {
  const { rows } = await database.query<QuoteRow>('SELECT * FROM quotes');
  return rows.map(convertToQuote);
}

export async function selectQuoteRows(
  database: Queryable,
  symbols: readonly string[],
): Promise<Map<string, QuoteRow>> {
  const { rows } = await database.query<QuoteRow>('SELECT * FROM quotes WHERE symbol = ANY($1)', [
    symbols,
  ]);
  return indexBySymbol(rows);
}

export async function upsertQuoteRows(database: Queryable, rows: QuoteRow[]): Promise<void> {
  await database.query(
    `INSERT INTO quotes
     SELECT * FROM json_populate_recordset(NULL::quotes, $1)
     ON CONFLICT (symbol) DO UPDATE SET
       last = excluded.last, volume = excluded.volume, ts = excluded.ts,
       delayed = excluded.delayed, trading_date = excluded.trading_date,
       open = excluded.open, high = excluded.high, low = excluded.low,
       reference_price = excluded.reference_price,
       upper_limit = excluded.upper_limit, lower_limit = excluded.lower_limit`,
    [JSON.stringify(rows)],
  );
}
