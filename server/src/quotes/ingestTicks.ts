import type { QuoteRow } from '@hongpan/core/quotes/priceChange';
import type { IngestResult } from '@hongpan/core/quotes/tickSchemas';
import type pg from 'pg';
import { upsertTickBars } from '../bars/upsertTickBars';
import { applyTick, changesDayPrices } from './applyTick';
import { lockMarketData } from '../marketData/lockMarketData';
import { publishQuotes } from './quoteCache';
import { convertToQuote, selectQuoteRows, upsertQuoteRows } from './quoteTable';
import { notifyObservers, type AcceptedTick, type QuoteWriteOptions } from './tickObserver';
import { selectTradingDayFacts } from './tradingDayFacts';
import { validateTicks, type ValidTick } from './validateTicks';

/**
 * Stores the valid ticks among `inputs`, which can be in any order, inside the client's transaction.
 * At commit, every server receives the new quotes.
 */
export async function ingestTicks(
  client: pg.PoolClient,
  inputs: readonly unknown[],
  options: QuoteWriteOptions,
): Promise<IngestResult> {
  const { ticks, rejected } = await validateTicks(client, inputs, options.clock.getTime());
  if (ticks.length === 0) return { accepted_count: 0, stale_count: 0, rejected };

  if (!(await lockMarketData(client, options.origin))) {
    const message = 'tick: a sample tick cannot be stored with real data';
    const allRejected = inputs.map((_input, index) => ({ index, message }));
    return { accepted_count: 0, stale_count: 0, rejected: allRejected };
  }

  // Days are stored oldest first, because one day's close is the next day's reference price.
  let acceptedCount = 0;
  for (const date of [...new Set(ticks.map((tick) => tick.trading_date))].sort()) {
    const dayTicks = ticks.filter((tick) => tick.trading_date === date);
    const acceptedTicks = await storeDayTicks(client, dayTicks);
    await notifyObservers(client, acceptedTicks, options);
    acceptedCount += acceptedTicks.length;
  }
  return { accepted_count: acceptedCount, stale_count: ticks.length - acceptedCount, rejected };
}

/** `dayTicks` share one trading date and are sorted oldest first. */
async function storeDayTicks(
  client: pg.PoolClient,
  dayTicks: ValidTick[],
): Promise<AcceptedTick[]> {
  const symbols = [...new Set(dayTicks.map((tick) => tick.symbol))];
  const storedQuotes = await selectQuoteRows(client, symbols);
  const ticks = dayTicks.filter((tick) => !isStale(tick, storedQuotes.get(tick.symbol)));
  if (ticks.length === 0) return [];

  const factsBySymbol = await selectTradingDayFacts(
    client,
    ticks
      .filter((tick) => changesDayPrices(storedQuotes.get(tick.symbol), tick))
      .map((tick) => ({ ...tick.listing, date: tick.trading_date })),
  );

  const newQuotes = new Map<string, QuoteRow>();
  const acceptedTicks: AcceptedTick[] = [];
  for (const tick of ticks) {
    const previousQuote = newQuotes.get(tick.symbol) ?? storedQuotes.get(tick.symbol);
    const quote = applyTick(previousQuote, tick, factsBySymbol.get(tick.symbol));
    newQuotes.set(tick.symbol, quote);
    acceptedTicks.push({
      market: tick.listing.market,
      previous_last: previousQuote?.last ?? null,
      ...quote,
    });
  }

  await upsertQuoteRows(client, [...newQuotes.values()]);
  await upsertTickBars(client, ticks);
  await publishQuotes(client, [...newQuotes.values()].map(convertToQuote));
  return acceptedTicks;
}

function isStale(tick: ValidTick, quote: QuoteRow | undefined): boolean {
  return quote !== undefined && tick.time < Date.parse(quote.ts);
}
