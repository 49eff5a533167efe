import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useUser } from '../auth/useUser';
import { IconButton } from '../components/IconButton';
import { useStackNavigation } from './routes';

export function AccountButton() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useUser();
  return (
    <IconButton
      icon={UserRound}
      label={t('account.title')}
      isSelected={user !== null}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
