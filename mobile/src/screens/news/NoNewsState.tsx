import Newspaper from 'lucide-react-native/icons/newspaper';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function NoNewsState() {
  const { t } = useTranslation();
  return <EmptyState icon={Newspaper} title={t('news.empty')} hint={t('news.emptyHint')} />;
}
