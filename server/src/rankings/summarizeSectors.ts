import { groupBy } from '@hongpan/core/collections/groupBy';
import { getSectorNames } from '@hongpan/core/markets/sectors';
import { sumValues } from '@hongpan/core/numbers/sumValues';
import { calculateChange } from '@hongpan/core/quotes/priceChange';
import type { Breadth, SectorSummary } from '@hongpan/core/quotes/rankingSchemas';
import type { BoardQuote } from './boardQuotes';

/** Returns 0 if the number of shares is unknown. */
export function calculateMarketValue({ quote, issuedShares }: BoardQuote): number {
  return quote.last * (issuedShares ?? 0);
}

/** Counts the stocks that traded on the board's day and whose change is known. */
export function calculateBreadth(stocks: readonly BoardQuote[]): Breadth {
  const changes = stocks
    .filter((stock) => stock.isCurrent)
    .flatMap(({ quote }) => quote.change ?? []);
  return {
    advancer_count: changes.filter((change) => change > 0).length,
    unchanged_count: changes.filter((change) => change === 0).length,
    decliner_count: changes.filter((change) => change < 0).length,
  };
}

/** Returns the largest sector by market value first. */
export function summarizeSectors(stocks: readonly BoardQuote[]): SectorSummary[] {
  return [...groupBy(stocks, (stock) => stock.instrument.sector)]
    .flatMap(([sector, members]) => {
      const marketValue = sumValues(members.map(calculateMarketValue));
      return sector === null ? [] : { sector, members, marketValue };
    })
    .sort((first, second) => second.marketValue - first.marketValue)
    .map(({ sector, members }) => ({
      sector,
      ...getSectorNames(sector),
      change_pct: calculateWeightedChangePct(members),
      ...calculateBreadth(members),
    }));
}

/** A stock without a share count has no weight, unless none has one: then all weigh the same. */
function calculateWeightedChangePct(stocks: readonly BoardQuote[]): number | null {
  const currentStocks = stocks.filter((stock) => stock.isCurrent);
  const hasShareCounts = currentStocks.some((stock) => stock.issuedShares !== null);

  let value = 0;
  let referenceValue = 0;
  for (const { quote, issuedShares } of currentStocks) {
    if (!quote.reference_price) continue;
    const shareCount = hasShareCounts ? (issuedShares ?? 0) : 1 / quote.reference_price;
    value += shareCount * quote.last;
    referenceValue += shareCount * quote.reference_price;
  }
  return calculateChange(value, referenceValue).change_pct;
}
