import { useTranslation } from 'react-i18next';
import { useUser } from '../../auth/useUser';
import { MenuCard } from '../../components/MenuCard';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { NotificationSettingsCard } from '../alerts/NotificationSettingsCard';
import { useDisclaimerRow } from '../more/useDisclaimerRow';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DisplaySettings } from './DisplaySettings';
import { SignInCard } from './SignInCard';
import { SignOutButton } from './SignOutButton';
import { SubscriptionCard } from './SubscriptionCard';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const disclaimerRow = useDisclaimerRow();

  return (
    <ScreenScrollView>
      {user ? <SubscriptionCard user={user} /> : <SignInCard />}
      <Section title={t('alerts.title')}>
        <NotificationSettingsCard />
      </Section>
      <Section title={t('account.display')}>
        <DisplaySettings />
      </Section>
      <MenuCard rows={[disclaimerRow]} />
      {user && <SignOutButton />}
      {user && <DeleteAccountButton user={user} />}
    </ScreenScrollView>
  );
}
