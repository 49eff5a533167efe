import type { WatchGroup } from '@hongpan/core/watchlists/watchlistSchemas';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useStackNavigation } from '../../navigation/routes';
import { AddHoldingButton } from '../holdings/AddHoldingButton';

export function EmptyPortfolioState({ group }: { group: WatchGroup | undefined }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ScreenScrollView>
      <EmptyState icon={Wallet} title={t('portfolio.emptyTitle')} hint={t('portfolio.emptyHint')} />
      {group ? (
        <AddHoldingButton group={group} />
      ) : (
        <Button label={t('watchlist.empty.action')} onPress={() => navigation.navigate('Search')} />
      )}
      <Button
        variant="secondary"
        label={t('portfolio.importCsv')}
        onPress={() => navigation.navigate('ImportExport')}
      />
    </ScreenScrollView>
  );
}
