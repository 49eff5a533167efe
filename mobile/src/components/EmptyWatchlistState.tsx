import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../navigation/routes';
import { EmptyState } from './EmptyState';

/** Replaces a list that is filtered by the watchlist while no symbol is watched. */
export function EmptyWatchlistState({ hint }: { hint: string }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={Star}
      title={t('watchlist.empty.title')}
      hint={hint}
      action={{ label: t('watchlist.empty.action'), onPress: () => navigation.navigate('Search') }}
    />
  );
}
