import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { MenuRowProps } from '../../components/MenuRow';
import { useStackNavigation } from '../../navigation/routes';

export function useDisclaimerRow(): MenuRowProps {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return {
    icon: Info,
    title: t('disclaimer.title'),
    hint: t('more.disclaimerHint'),
    onPress: () => navigation.navigate('Disclaimer'),
  };
}
