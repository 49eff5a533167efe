import { symbolParamsSchema } from '@hongpan/core/instruments/symbols';
import {
  listDividends,
  listQuarterResults,
  listRevenueMonths,
} from '@hongpan/core/research/financialSeries';
import { fundamentalsSchema } from '@hongpan/core/research/fundamentalsSchemas';
import { calculateHealthCheck } from '@hongpan/core/research/healthCheck';
import { healthCheckSchema } from '@hongpan/core/research/healthCheckSchemas';
import { VALUATION_PERIOD_COUNT } from '@hongpan/core/research/ratioHistory';
import { calculateValuation } from '@hongpan/core/research/valuation';
import { valuationSchema } from '@hongpan/core/research/valuationSchemas';
import { findSession } from '../auth/guards';
import type { ServerContext } from '../serverContext';
import type { IndicatorCache } from './indicatorCache';
import { BARS_PER_YEAR, selectHistory } from './storedHistories';

const VALUATION_DAY_COUNT = VALUATION_PERIOD_COUNT * BARS_PER_YEAR;

/** The routes that study one company. */
export function registerCompanyRoutes(context: ServerContext, indicators: IndicatorCache): void {
  const { http, pool, guards, instruments, quotes, marketStatus } = context;

  http.get(
    '/fundamentals/:symbol',
    {
      onRequest: guards.allowGuest,
      schema: { params: symbolParamsSchema, response: { 200: fundamentalsSchema } },
    },
    async (request) => {
      const { symbol } = instruments.requireInstrument(request.params.symbol);
      const table = await indicators.getTable();
      const history = await selectHistory(pool, symbol, {
        calendar: marketStatus.calendar,
        closeDate: table.closeDate,
        barCount: 1,
        ratioCount: 0,
      });
      const values = table.getValues(symbol);
      return {
        symbol,
        pe: values.pe,
        pb: values.pb,
        eps: values.eps,
        cash_dividend: values.cash_dividend,
        as_of: table.getFigures(symbol).dates,
        quarters: listQuarterResults(history),
        monthly_revenue: listRevenueMonths(history),
        dividends: listDividends(history),
        values: findSession(request)?.user.tier === 'vip' ? values : null,
      };
    },
  );

  http.get(
    '/valuation/:symbol',
    {
      onRequest: guards.requireVip,
      schema: { params: symbolParamsSchema, response: { 200: valuationSchema } },
    },
    async ({ params: { symbol } }) => {
      const instrument = instruments.requireInstrument(symbol);
      const table = await indicators.getTable();
      const history = await selectHistory(pool, symbol, {
        calendar: marketStatus.calendar,
        closeDate: table.closeDate,
        barCount: VALUATION_DAY_COUNT,
        ratioCount: VALUATION_DAY_COUNT,
      });
      const quoteDate = quotes.findQuote(symbol)?.trading_date;
      return calculateValuation({
        instrument,
        figures: table.getFigures(symbol),
        history,
        quoteDate,
      });
    },
  );

  http.get(
    '/health-check/:symbol',
    {
      onRequest: guards.requireVip,
      schema: { params: symbolParamsSchema, response: { 200: healthCheckSchema } },
    },
    async ({ params: { symbol } }) => {
      const instrument = instruments.requireInstrument(symbol);
      const table = await indicators.getTable();
      return calculateHealthCheck(
        { instrument, figures: table.getFigures(symbol) },
        table.taiwanStocks,
      );
    },
  );
}
