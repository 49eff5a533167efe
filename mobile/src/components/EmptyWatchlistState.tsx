import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../navigation/routes';
import { EmptyState } from './EmptyState';

interface EmptyWatchlistStateProps {
  hint: string;
  /** The group that Search adds to. */
  groupId?: string;
}

/** Replaces an empty group, or a list that is filtered by an empty watchlist. */
export function EmptyWatchlistState({ hint, groupId }: EmptyWatchlistStateProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon={Star}
      title={t('watchlist.empty.title')}
      hint={hint}
      action={{
        label: t('watchlist.empty.action'),
        onPress: () => navigation.navigate('Search', { groupId }),
      }}
    />
  );
}
