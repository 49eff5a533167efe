import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { Banner } from '../../components/Banner';
import { useIsGroupReadOnly } from '../../watchlists/useWatchlists';

export function ReadOnlyBanner({ group }: { group: WatchGroup }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const isReadOnly = useIsGroupReadOnly(group);
  if (!isReadOnly) return null;

  return (
    <Banner
      icon={Lock}
      message={t('watchlist.readOnlyHint')}
      action={{ label: t('paywall.renew'), onPress: () => openPaywall('read_only') }}
    />
  );
}
