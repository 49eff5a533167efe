import { useTranslation } from 'react-i18next';
import { Tag } from '../components/Tag';

export function VipTag() {
  const { t } = useTranslation();
  return <Tag label={t('paywall.vip')} color="warning" />;
}
