import { hasTrades } from '@hongpan/core/watchlists/trades';
import { findGroup, findItem } from '@hongpan/core/watchlists/watchlistQueries';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { useWatchGroups } from '../../watchlists/useWatchlists';
import { ReadOnlyBanner } from '../watchlist/ReadOnlyBanner';
import { TradeList } from './TradeList';

/** The purchases and sales of one symbol, with a tab for each group that has some. */
export function HoldingsScreen({ navigation, route }: ScreenProps<'Holdings'>) {
  const { t } = useTranslation();
  const { symbol } = route.params;
  const [groupId, setGroupId] = useState(route.params.groupId ?? null);
  const groups = useWatchGroups().filter(({ items }) =>
    items.some((item) => item.symbol === symbol && hasTrades(item)),
  );
  const group = findGroup(groups, groupId) ?? groups[0];
  const item = findItem(group, symbol);
  useQuoteSubscription([symbol]);

  if (!group || !item) {
    return (
      <EmptyState
        icon={Wallet}
        title={t('holdings.emptyTitle')}
        hint={t('holdings.emptyHint', { symbol })}
        action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <>
      {groups.length > 1 && (
        <UnderlineTabs
          options={groups.map(({ id }) => id)}
          selectedOption={group.id}
          getLabel={(id) => findGroup(groups, id)?.name ?? ''}
          onSelect={setGroupId}
        />
      )}
      <ReadOnlyBanner group={group} />
      <TradeList key={group.id} group={group} item={item} />
    </>
  );
}
