import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Divider } from './Divider';
import { useBottomPadding } from './ScreenScrollView';
import { useRefreshControl } from './useRefreshControl';

// By default FlashList follows the first visible row, which would scroll a list that is re-sorted.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A virtualized list that fills a screen, with dividers and pull to refresh. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
  const refreshControl = useRefreshControl();
  const bottomPadding = useBottomPadding();

  return (
    <FlashList
      ItemSeparatorComponent={Divider}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={bottomPadding}
      {...props}
    />
  );
}
