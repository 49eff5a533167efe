import type { ActionHistory, Constituent } from '@hongpan/core/portfolio/portfolioSchemas';
import type { Queryable } from '../database/pool';

/** Returns one history for each of `symbols`, which is empty for a symbol without actions. */
export async function selectActionHistories(
  database: Queryable,
  symbols: string[],
): Promise<ActionHistory[]> {
  const { rows } = await database.query<ActionHistory>(
    `SELECT symbol,
       (SELECT coalesce(json_agg(action ORDER BY ex_date), '[]') FROM (
          SELECT ex_date, cash_dividend, payment_date, shares_before, shares_after
          FROM corporate_actions WHERE symbol = requested.symbol
        ) AS action) AS actions
     FROM unnest($1::text[]) AS requested (symbol)`,
    [symbols],
  );
  return rows;
}

/** Returns the companies that `etfSymbols` hold. Bonds, futures and other funds are left out. */
export async function selectConstituents(
  database: Queryable,
  etfSymbols: string[],
): Promise<Constituent[]> {
  const { rows } = await database.query<Constituent>(
    `SELECT etf_symbol, symbol, instruments.name, name_en, weight
     FROM etf_holdings JOIN instruments USING (symbol)
     WHERE etf_symbol = ANY ($1) AND kind IN ('stock', 'adr')
     ORDER BY etf_symbol, weight DESC, symbol`,
    [etfSymbols],
  );
  return rows;
}
