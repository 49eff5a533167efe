import { calculateDayPrices } from '@hongpan/core/markets/dayPrices';
import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type pg from 'pg';
import { selectLatestBars } from '../bars/barTables';
import type { MarketRecords } from '../marketData/marketRecords';
import { selectTradingCalendar } from '../markets/marketStatusCache';
import { memoizeByMarket } from '../markets/memoizeByMarket';
import { mergeLatestBar } from './mergeLatestBar';
import { selectAllQuotes, selectQuoteRows, upsertQuoteRows } from './quoteTable';
import { notifyObservers, type AcceptedTick, type QuoteWriteOptions } from './tickObserver';
import { selectListings, selectTradingDayFacts } from './tradingDayFacts';

/** Returns the symbols whose quotes `records` can change. */
export async function selectAffectedSymbols(
  client: pg.PoolClient,
  records: MarketRecords,
): Promise<string[]> {
  const { instruments, daily_bars, intraday_bars, corporate_actions, etf_facts } = records;
  // A closure can change the previous trading day of any quote.
  const quotes = records.market_closures?.length ? await selectAllQuotes(client) : [];
  const symbols = new Set<string>();
  for (const rows of [
    instruments,
    daily_bars,
    intraday_bars,
    corporate_actions,
    etf_facts,
    quotes,
  ]) {
    for (const { symbol } of rows ?? []) symbols.add(symbol);
  }
  return [...symbols];
}

/**
 * Rebuilds the quotes of `symbols` from their stored bars and corporate actions, so the result does
 * not depend on the order of imports. The caller holds the lock of `lockMarketData`, and publishes
 * the change. A new close of the clock's latest trading day reaches the observers as a tick.
 */
export async function refreshClosingQuotes(
  client: pg.PoolClient,
  symbols: readonly string[],
  options: QuoteWriteOptions,
): Promise<void> {
  const currentTime = options.clock.getTime();
  const listings = await selectListings(client, symbols);
  const storedQuotes = await selectQuoteRows(client, [...listings.keys()]);
  const latestBars = await selectLatestBars(client, [...listings.keys()]);
  const calendar = await selectTradingCalendar(client);
  const getLatestTradingDate = memoizeByMarket(calendar.getLatestTradingDate.bind(calendar));

  const merges = [...listings.values()].flatMap((listing) => {
    const storedQuote = storedQuotes.get(listing.symbol);
    const bar = latestBars.get(listing.symbol);
    const quote = bar ? mergeLatestBar(storedQuote, bar, listing.market, currentTime) : storedQuote;
    return quote ? { listing, storedQuote, quote, hasBar: bar?.date === quote.trading_date } : [];
  });
  const factsBySymbol = await selectTradingDayFacts(
    client,
    merges.map(({ listing, quote }) => ({ ...listing, date: quote.trading_date })),
  );

  const newQuotes: QuoteRow[] = [];
  const newCloses: AcceptedTick[] = [];
  for (const { listing, storedQuote, quote, hasBar } of merges) {
    const facts = factsBySymbol.get(listing.symbol);
    // Without a daily bar, only the quote records the reference price that the feed sent.
    const feedReference = hasBar ? facts?.feedReference : quote.reference_price;
    const dayPrices = calculateDayPrices(listing, { ...facts, feedReference });
    // A live quote keeps the limits that its feed sent for as long as its reference price holds.
    if (quote === storedQuote && dayPrices.reference_price === quote.reference_price) continue;

    const newQuote = { ...quote, ...dayPrices };
    newQuotes.push(newQuote);
    const isNewPrice = quote.ts !== storedQuote?.ts || quote.last !== storedQuote.last;
    if (isNewPrice && quote.trading_date === getLatestTradingDate(listing.market, currentTime)) {
      newCloses.push({
        ...newQuote,
        market: listing.market,
        previous_last: storedQuote?.last ?? null,
      });
    }
  }

  await upsertQuoteRows(client, newQuotes);
  await notifyObservers(client, newCloses, options);
}
