import { listTrades } from '../watchlists/trades';
import type { WatchGroup } from '../watchlists/watchlistSchemas';
import type { ImportedTrade, ImportRecord } from './importRows';

function countMissingFields({ groupName, trade }: ImportRecord): number {
  return [groupName, trade?.date].filter((field) => field === null).length;
}

/**
 * Returns the trades of `records` that `groups` already hold. Each saved trade matches one record,
 * and a record without a group or a date matches a saved trade of any group or date.
 */
export function findDuplicateTrades(
  records: readonly ImportRecord[],
  groups: readonly WatchGroup[],
): Set<ImportedTrade> {
  const unmatchedTrades = groups.flatMap((group) =>
    group.items.flatMap((item) =>
      listTrades(item).map((trade) => ({ ...trade, groupName: group.name, symbol: item.symbol })),
    ),
  );
  // Complete records match first, or an incomplete one could take their only match.
  const sortedRecords = [...records].sort(
    (first, second) => countMissingFields(first) - countMissingFields(second),
  );

  const duplicateTrades = new Set<ImportedTrade>();
  for (const { groupName, symbol, trade } of sortedRecords) {
    if (!trade) continue;
    const index = unmatchedTrades.findIndex(
      (saved) =>
        saved.symbol === symbol &&
        saved.side === trade.side &&
        saved.shares === trade.shares &&
        saved.price === trade.price &&
        (trade.date === null || saved.date === trade.date) &&
        (groupName === null || saved.groupName === groupName),
    );
    if (index < 0) continue;
    unmatchedTrades.splice(index, 1);
    duplicateTrades.add(trade);
  }
  return duplicateTrades;
}
