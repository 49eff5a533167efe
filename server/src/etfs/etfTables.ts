import type { EtfHistory } from '@hongpan/core/etfs/etfFigures';
import { returnPeriodSchema, type EtfHolding, type EtfInfo } from '@hongpan/core/etfs/etfSchemas';
import { getPeriodStartDate } from '@hongpan/core/etfs/periodReturns';
import type { Queryable } from '../database/pool';
import { aggregateReportedPeriods } from '../marketData/reportedPeriods';

const MAX_HOLDING_COUNT = 50;

export interface FundDay {
  symbol: string;
  as_of: string;
}

type EtfFacts = Pick<EtfInfo, 'issuer' | 'benchmark' | 'expense_ratio'>;

/** Returns one row for each of `funds`. */
export async function selectEtfHistories(
  database: Queryable,
  funds: readonly FundDay[],
): Promise<EtfHistory[]> {
  const requestedFunds = funds.map(({ symbol, as_of }) => ({
    symbol,
    as_of,
    start_dates: returnPeriodSchema.options.map((period) => getPeriodStartDate(period, as_of)),
  }));
  const { rows } = await database.query<EtfHistory>(
    `SELECT symbol, as_of, ${aggregateReportedPeriods('ex_dates')} AS reported_months,
       (SELECT coalesce(json_agg(action ORDER BY ex_date), '[]') FROM (
          SELECT ex_date, cash_dividend, payment_date, shares_before, shares_after,
            previous_close, reference_price
          FROM corporate_actions WHERE symbol = fund.symbol
        ) AS action) AS actions,
       (SELECT coalesce(json_agg(bar ORDER BY date), '[]') FROM (
          SELECT start_bar.* FROM unnest(start_dates) AS start_date, LATERAL (
            SELECT date, close FROM daily_bars
            WHERE symbol = fund.symbol AND date <= start_date ORDER BY date DESC LIMIT 1
          ) AS start_bar
          UNION
          SELECT ex_date_bar.* FROM corporate_actions, LATERAL (
            SELECT date, close FROM daily_bars
            WHERE symbol = fund.symbol AND date >= ex_date AND date < as_of ORDER BY date LIMIT 1
          ) AS ex_date_bar
          WHERE symbol = fund.symbol
        ) AS bar) AS closes,
       (SELECT to_json(latest_nav) FROM (
          SELECT date, nav, unit_count, price, close
          FROM etf_navs LEFT JOIN daily_bars USING (symbol, date)
          WHERE symbol = fund.symbol AND nav IS NOT NULL ORDER BY date DESC LIMIT 1
        ) AS latest_nav) AS latest_nav
     FROM json_to_recordset($1) AS fund (symbol text, as_of date, start_dates date[])
     JOIN instruments USING (symbol)`,
    [JSON.stringify(requestedFunds)],
  );
  return rows;
}

export async function selectEtfFacts(database: Queryable, symbol: string): Promise<EtfFacts> {
  const { rows } = await database.query<EtfFacts>(
    'SELECT issuer, benchmark, expense_ratio FROM etf_facts WHERE symbol = $1',
    [symbol],
  );
  return rows[0] ?? { issuer: null, benchmark: null, expense_ratio: null };
}

export async function selectTopHoldings(
  database: Queryable,
  etfSymbol: string,
): Promise<EtfHolding[]> {
  const { rows } = await database.query<EtfHolding>(
    `SELECT symbol, coalesce(instruments.name, etf_holdings.name, symbol) AS name, name_en, weight,
       instruments.symbol IS NOT NULL AS is_instrument
     FROM etf_holdings LEFT JOIN instruments USING (symbol)
     WHERE etf_symbol = $1 ORDER BY abs(weight) DESC, symbol LIMIT $2`,
    [etfSymbol, MAX_HOLDING_COUNT],
  );
  return rows;
}
