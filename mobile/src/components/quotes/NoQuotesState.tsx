import ChartLine from 'lucide-react-native/icons/chart-line';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function NoQuotesState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={ChartLine} title={t('market.emptyTitle')} hint={t('market.emptyHint')} />
  );
}
