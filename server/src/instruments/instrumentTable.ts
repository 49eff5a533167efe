import type { Queryable } from '../database/pool';
import type { SearchableInstrument } from '../search/searchIndex';

export const INSTRUMENT_COLUMNS = 'symbol, name, name_en, kind, market, currency, sector';

/**
 * Sorts Taiwan's instruments first, then by market value. Without a share count, 250 days of traded
 * value stand in for it.
 */
export async function selectInstrumentsBySize(
  database: Queryable,
): Promise<SearchableInstrument[]> {
  const { rows } = await database.query<SearchableInstrument>(
    `SELECT ${INSTRUMENT_COLUMNS}, full_name, aliases
     FROM instruments LEFT JOIN quotes USING (symbol)
     ORDER BY market IN ('TWSE', 'TPEX') DESC,
       last * coalesce(issued_shares, volume * 250) DESC NULLS LAST, symbol`,
  );
  return rows;
}
