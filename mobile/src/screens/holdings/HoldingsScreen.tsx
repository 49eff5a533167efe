import { findGroup } from '@hongpan/core/watchlists/watchlistQueries';
import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ScreenList } from '../../components/ScreenList';
import type { ScreenProps } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { useWatchGroups } from '../../watchlists/useWatchlists';
import { ReadOnlyBanner } from '../watchlist/ReadOnlyBanner';
import { AddHoldingButton } from './AddHoldingButton';
import { PositionCard } from './PositionCard';

export function HoldingsScreen({ route }: ScreenProps<'Holdings'>) {
  const { t } = useTranslation();
  const { groupId } = route.params;
  // Undefined if another device deletes the group while this screen is open.
  const group = findGroup(useWatchGroups(), groupId);
  const items = group?.items ?? [];
  useQuoteSubscription(items.map((item) => item.symbol));

  return (
    <>
      {group && <ReadOnlyBanner group={group} />}
      {group && <HoldingsHeader group={group} />}
      <ScreenList
        data={items.filter((item) => item.holdings.length > 0)}
        keyExtractor={(item) => item.symbol}
        renderItem={({ item }) => <PositionCard groupId={groupId} item={item} />}
        ItemSeparatorComponent={null}
        ListEmptyComponent={
          <EmptyState
            icon={Wallet}
            title={t('holdings.emptyTitle')}
            hint={t('holdings.emptyHint')}
          />
        }
      />
    </>
  );
}

function HoldingsHeader({ group }: { group: WatchGroup }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="subheading" numberOfLines={1}>
          {group.name}
        </AppText>
        <AppText variant="caption" color="textHint">
          {t('holdings.caption')}
        </AppText>
      </View>
      <AddHoldingButton group={group} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
});
