import { indexBySymbol } from '@hongpan/core/collections/indexBySymbol';
import type { GlobalGroup, GlobalItem } from '@hongpan/core/globalMarkets/globalSchemas';

export type ListRow = GlobalGroup | GlobalItem;

// More rows than a screen shows.
const ROWS_PER_BLOCK = 25;

/** Puts a heading before each group. An item that moved to the next page while paging is listed once. */
export function createListRows(items: readonly GlobalItem[]): ListRow[] {
  const distinctItems = [...indexBySymbol(items).values()];
  return distinctItems.flatMap((item, index) =>
    item.group && item.group !== distinctItems[index - 1]?.group ? [item.group, item] : item,
  );
}

export function getBlockIndex(rowIndex: number): number {
  return Math.floor(rowIndex / ROWS_PER_BLOCK);
}

/** Returns the symbols of one block of rows and of the block on either side. */
export function listSymbolsAroundBlock(rows: readonly ListRow[], blockIndex: number): string[] {
  return rows
    .slice(Math.max(0, blockIndex - 1) * ROWS_PER_BLOCK, (blockIndex + 2) * ROWS_PER_BLOCK)
    .flatMap((row) => (typeof row === 'string' ? [] : row.symbol));
}
