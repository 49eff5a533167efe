import { createLimitSchema } from '@hongpan/core/api/commonSchemas';
import {
  etfInfoSchema,
  etfRankingSchema,
  rankedEtfListSchema,
} from '@hongpan/core/etfs/etfSchemas';
import { symbolParamsSchema } from '@hongpan/core/instruments/symbols';
import { getSecurityType } from '@hongpan/core/markets/taiwanCodes';
import { HttpError } from '../http/httpError';
import { ReplyCache } from '../marketData/replyCache';
import type { ServerContext } from '../serverContext';
import { EtfHistoryCache } from './etfHistoryCache';
import { loadEtfInfo } from './loadEtfInfo';
import { rankEtfs } from './rankEtfs';

const rankingQuerySchema = etfRankingSchema.extend({
  limit: createLimitSchema({ defaultLimit: 100, maxLimit: 500 }),
});

/** Returns Taiwan's ETFs that have a quote. REITs and ETNs share their kind, but not their codes. */
function listQuotedEtfs({ instruments, quotes }: ServerContext) {
  return instruments
    .listInstruments()
    .filter(({ kind, symbol }) => kind === 'etf' && getSecurityType(symbol) === 'etf')
    .flatMap((instrument) => {
      const quote = quotes.findQuote(instrument.symbol);
      return quote ? { symbol: quote.symbol, as_of: quote.trading_date, instrument, quote } : [];
    });
}

export function registerEtfRoutes(context: ServerContext): void {
  const { http, pool, cacheReloader, instruments, quotes } = context;
  const historyCache = cacheReloader.addCache(new EtfHistoryCache(pool));
  const replies = cacheReloader.addCache(new ReplyCache());

  http.get(
    '/etfs',
    { schema: { querystring: rankingQuerySchema, response: { 200: rankedEtfListSchema } } },
    ({ query }, reply) =>
      replies.sendReply(reply, quotes.version, async () => {
        const etfs = await historyCache.attachHistories(listQuotedEtfs(context));
        return { items: rankEtfs(etfs, query).slice(0, query.limit) };
      }),
  );

  http.get(
    '/etf/:symbol',
    { schema: { params: symbolParamsSchema, response: { 200: etfInfoSchema } } },
    ({ params: { symbol } }) => {
      const instrument = instruments.findInstrument(symbol);
      if (instrument?.kind !== 'etf') {
        throw new HttpError(404, 'not_found', `No ETF has symbol ${symbol}.`);
      }
      return loadEtfInfo(context, instrument);
    },
  );
}
