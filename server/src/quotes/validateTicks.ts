import { MINUTE_MS, truncateToMinute } from '@hongpan/core/dates/durations';
import { getTradingDate } from '@hongpan/core/markets/tradingHours';
import { tickSchema, type IngestResult, type Tick } from '@hongpan/core/quotes/tickSchemas';
import type { z } from 'zod';
import type { Queryable } from '../database/pool';
import { memoizeByMarket } from '../markets/memoizeByMarket';
import { selectListings, type Listing } from './tradingDayFacts';

export interface ValidTick extends Tick {
  listing: Listing;
  /** `ts` in epoch milliseconds. */
  time: number;
  trading_date: string;
}

const getCachedTradingDate = memoizeByMarket(getTradingDate);

/** Returns the valid ticks oldest first, and the index and cause of each invalid one. */
export async function validateTicks(
  database: Queryable,
  inputs: readonly unknown[],
  currentTime: number,
): Promise<{ ticks: ValidTick[]; rejected: IngestResult['rejected'] }> {
  const parseResults = inputs.map((input) => tickSchema.safeParse(input));
  const symbols = parseResults.flatMap((result) => result.data?.symbol ?? []);
  const listings = await selectListings(database, symbols);

  const ticks: ValidTick[] = [];
  const rejected: IngestResult['rejected'] = [];
  for (const [index, { data: tick, error }] of parseResults.entries()) {
    if (error) {
      rejected.push({ index, message: formatIssues(error) });
      continue;
    }
    const listing = listings.get(tick.symbol);
    const time = Date.parse(tick.ts);
    if (!listing) {
      rejected.push({ index, message: `symbol: no instrument has symbol ${tick.symbol}` });
    } else if (time < 0 || time > currentTime + MINUTE_MS) {
      const message = `ts: must be from 1970 to one minute after the server's time, received ${tick.ts}`;
      rejected.push({ index, message });
    } else {
      const trading_date = getCachedTradingDate(listing.market, truncateToMinute(time));
      // V8 is several times slower on an object that adds properties after its spread.
      ticks.push({ listing, time, trading_date, ...tick });
    }
  }
  return { ticks: ticks.sort((first, second) => first.time - second.time), rejected };
}

function formatIssues({ issues }: z.ZodError): string {
  return issues.map(({ path, message }) => `${path.join('.') || 'tick'}: ${message}`).join('; ');
}
