import type { GlobalItem } from '@hongpan/core/globalMarkets/globalSchemas';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NextPage } from '../../api/usePagedQuery';
import { PagedList } from '../../components/PagedList';
import { NoQuotesState } from '../../components/quotes/NoQuotesState';
import { TableHeader } from '../../components/TableHeader';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { GlobalQuoteRow } from './GlobalQuoteRow';
import { createListRows, getBlockIndex, listSymbolsAroundBlock } from './globalRows';

/** A category can have 30,000 symbols, so only the rows near the visible ones are subscribed. */
export function GlobalList({
  items,
  nextPage,
}: {
  items: GlobalItem[];
  nextPage: NextPage | null;
}) {
  const { t } = useTranslation();
  const rows = useMemo(() => createListRows(items), [items]);
  const [visibleBlockIndex, setVisibleBlockIndex] = useState(0);
  useQuoteSubscription(listSymbolsAroundBlock(rows, visibleBlockIndex));

  return (
    <PagedList
      data={rows}
      nextPage={nextPage}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.symbol)}
      getItemType={(row) => typeof row}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <TableHeader columns={[{ label: t(`global.groups.${row}`) }]} />
        ) : (
          <GlobalQuoteRow item={row} />
        )
      }
      onViewableItemsChanged={({ viewableItems: [firstItem] }) => {
        if (firstItem) setVisibleBlockIndex(getBlockIndex(firstItem.index ?? 0));
      }}
      ListEmptyComponent={NoQuotesState}
    />
  );
}
