import { isIndicatorKey, type IndicatorKey } from '@hongpan/core/indicators/indicatorCatalog';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { useState } from 'react';
import { useEntitlement } from '../../../billing/useEntitlement';

const COLUMNS_PER_PAGE = 2;

export const CUSTOM_COLUMN_WIDTH = '28%';

export interface ColumnPages {
  /** All of the group's custom columns; none without VIP. */
  keys: IndicatorKey[];
  /** Empty on the last page, which has the default columns. */
  pageKeys: IndicatorKey[];
  pageIndex: number;
  pageCount: number;
  showPage: (pageIndex: number) => void;
}

/** Columns are paged, because scrolling them sideways would conflict with swiping a row. */
export function useColumnPages(group: WatchGroup): ColumnPages {
  const { isVip } = useEntitlement();
  const [requestedIndex, showPage] = useState(0);
  const keys = isVip ? group.columns.filter(isIndicatorKey) : [];
  const pageCount = Math.ceil(keys.length / COLUMNS_PER_PAGE) + 1;
  const pageIndex = requestedIndex % pageCount;
  const pageKeys = keys.slice(pageIndex * COLUMNS_PER_PAGE, (pageIndex + 1) * COLUMNS_PER_PAGE);
  return { keys, pageKeys, pageIndex, pageCount, showPage };
}
