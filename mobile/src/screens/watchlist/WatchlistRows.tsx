import { findPredecessor } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useIndicatorValues } from '../../api/useIndicatorValues';
import { AppText } from '../../components/AppText';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useStackNavigation } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/layout';
import { useEditWatchlists } from '../../watchlists/useEditWatchlists';
import { useIsGroupReadOnly } from '../../watchlists/useWatchlists';
import { AddHoldingButton } from '../holdings/AddHoldingButton';
import { ColumnHeader } from './ColumnHeader';
import { useColumnPages } from './columns/useColumnPages';
import { DRAG_DELAY_MS, WatchlistRow } from './WatchlistRow';

/** The live rows of a group. A group has at most 50, so the list is not virtualized. */
export function WatchlistRows({ group }: { group: WatchGroup }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { watchlistSync } = useRuntime();
  const editWatchlists = useEditWatchlists();
  const isReadOnly = useIsGroupReadOnly(group);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const refreshControl = useRefreshControl(() => watchlistSync.requestSync());
  const symbols = group.items.map((item) => item.symbol);
  useQuoteSubscription(symbols);
  const columnPages = useColumnPages(group);
  const indicatorRows = useIndicatorValues(symbols, columnPages.keys).data?.items;

  function moveItem(symbol: string, newIndex: number) {
    if (symbols[newIndex] === symbol) return;
    const after_symbol = findPredecessor(symbols, symbol, newIndex) ?? null;
    editWatchlists({ type: 'move_item', group_id: group.id, symbol, after_symbol });
  }

  return (
    <>
      <ColumnHeader groupId={group.id} pages={columnPages} />
      <Animated.ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
      >
        <Sortable.Grid
          data={symbols}
          renderItem={({ item: symbol, index }) => (
            <WatchlistRow
              groupId={group.id}
              symbol={symbol}
              customColumns={{
                keys: columnPages.pageKeys,
                values: indicatorRows?.find((row) => row.symbol === symbol)?.values,
              }}
              onMove={(offset) => moveItem(symbol, index + offset)}
            />
          )}
          sortEnabled={!isReadOnly}
          scrollableRef={scrollViewRef}
          dragActivationDelay={DRAG_DELAY_MS}
          overDrag="vertical"
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          onDragStart={() => void selectionAsync()}
          onDragEnd={({ key, toIndex }) => moveItem(key, toIndex)}
        />
        {!isReadOnly && (
          <View style={styles.footer}>
            <AddHoldingButton
              group={group}
              variant="secondary"
              onSaved={(symbol) => navigation.navigate('Holdings', { symbol, groupId: group.id })}
            />
            <AppText variant="caption" color="textHint" style={styles.hint}>
              {t('watchlist.gestureHint')}
            </AppText>
          </View>
        )}
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, padding: SPACING.lg },
  hint: { textAlign: 'center' },
});
