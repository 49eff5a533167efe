import { findGroup } from '@hongpan/core/watchlists/watchlistQueries';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../../navigation/routes';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { useWatchGroups } from '../../watchlists/useWatchlists';
import { ReadOnlyBanner } from '../watchlist/ReadOnlyBanner';
import { AddHoldingButton } from './AddHoldingButton';
import { PositionCard } from './PositionCard';

export function HoldingsScreen({ route }: ScreenProps<'Holdings'>) {
  const { t } = useTranslation();
  // Undefined if another device deletes the group while this screen is open.
  const group = findGroup(useWatchGroups(), route.params.groupId);
  const heldItems = group?.items.filter((item) => item.holdings.length > 0) ?? [];
  useQuoteSubscription(heldItems.map((item) => item.symbol));

  return (
    <>
      {group && <ReadOnlyBanner group={group} />}
      <ScreenScrollView>
        {group && heldItems.length > 0 ? (
          <>
            <AppText variant="caption" color="textHint">
              {t('holdings.caption', { groupName: group.name })}
            </AppText>
            {heldItems.map((item) => (
              <PositionCard key={item.symbol} groupId={group.id} item={item} />
            ))}
          </>
        ) : (
          <EmptyState
            icon={Wallet}
            title={t('holdings.emptyTitle')}
            hint={t('holdings.emptyHint')}
          />
        )}
        {group && <AddHoldingButton group={group} />}
      </ScreenScrollView>
    </>
  );
}
