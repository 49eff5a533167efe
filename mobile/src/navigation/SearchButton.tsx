import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useStackNavigation } from './routes';

export function SearchButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('search.title')}
      onPress={() => navigation.navigate('Search')}
    />
  );
}
