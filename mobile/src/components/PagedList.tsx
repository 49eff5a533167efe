import type { FlashListProps } from '@shopify/flash-list';
import type { NextPage } from '../api/usePagedQuery';
import { ErrorState } from './ErrorState';
import { ScreenList } from './ScreenList';
import { SkeletonRows } from './Skeleton';

interface PagedListProps<Item> extends FlashListProps<Item> {
  /** From `usePagedQuery`. Null once the last page has loaded. */
  nextPage: NextPage | null;
}

/** A `ScreenList` that loads its next page as its end comes near. */
export function PagedList<Item>({ nextPage, ...listProps }: PagedListProps<Item>) {
  return (
    <ScreenList
      onEndReached={nextPage?.error ? undefined : nextPage?.loadPage}
      onEndReachedThreshold={1.5}
      ListFooterComponent={nextPage && <NextPageStatus {...nextPage} />}
      {...listProps}
    />
  );
}

function NextPageStatus({ error, loadPage }: NextPage) {
  return error ? <ErrorState error={error} onRetry={loadPage} /> : <SkeletonRows rowCount={2} />;
}
