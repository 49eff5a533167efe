import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Crown from 'lucide-react-native/icons/crown';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../auth/useUser';
import { describeSubscription } from '../../billing/describeSubscription';
import { useOpenPaywall } from '../../billing/useOpenPaywall';
import { MenuCard } from '../../components/MenuCard';
import { ResearchMenu } from '../../components/research/ResearchMenu';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { useStackNavigation } from '../../navigation/routes';
import { useDisclaimerRow } from './useDisclaimerRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openPaywall = useOpenPaywall();
  const user = useUser();
  const disclaimerRow = useDisclaimerRow();

  return (
    <ScreenScrollView>
      <MenuCard
        rows={[
          {
            icon: Wallet,
            title: t('portfolio.title'),
            hint: t('portfolio.menuHint'),
            onPress: () => navigation.navigate('Portfolio'),
          },
          {
            icon: Bell,
            title: t('alerts.title'),
            hint: t('alerts.menuHint'),
            onPress: () => navigation.navigate('Alerts'),
          },
          {
            icon: FileSpreadsheet,
            title: t('importExport.title'),
            hint: t('importExport.menuHint'),
            onPress: () => navigation.navigate('ImportExport'),
          },
        ]}
      />
      <Section title={t('more.markets')}>
        <MenuCard
          rows={[
            {
              icon: ChartPie,
              title: t('etf.title'),
              hint: t('more.etfHint'),
              onPress: () => navigation.navigate('EtfZone'),
            },
            {
              icon: CalendarDays,
              title: t('calendar.title'),
              hint: t('more.calendarHint'),
              onPress: () => navigation.navigate('Calendar'),
            },
          ]}
        />
      </Section>
      <ResearchMenu />
      <Section title={t('account.title')}>
        <MenuCard
          rows={[
            {
              icon: UserRound,
              title: t('more.account'),
              hint: user?.email ?? t('more.accountHint'),
              onPress: () => navigation.navigate('Account'),
            },
            {
              icon: Crown,
              title: t('paywall.productName'),
              hint: user?.tier === 'vip' ? describeSubscription(user, t) : t('more.vipHint'),
              onPress: openPaywall,
            },
            disclaimerRow,
          ]}
        />
      </Section>
    </ScreenScrollView>
  );
}
