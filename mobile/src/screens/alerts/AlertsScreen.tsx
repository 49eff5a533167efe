import type { Alert } from '@hongpan/core/alerts/alertSchemas';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../auth/useUser';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { ScreenProps } from '../../navigation/routes';
import { AlertHistory } from './AlertHistory';
import { AlertList } from './AlertList';
import { AlertSheet } from './AlertSheet';
import { PermissionBanner } from './PermissionBanner';

const TABS = ['list', 'history'] as const;

export function AlertsScreen({ navigation, route }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation();
  const user = useUser();
  const [isCreating, setIsCreating] = useState(false);
  const [editedAlert, setEditedAlert] = useState<Alert | null>(null);
  const selectedTab = route.params?.tab ?? 'list';
  const openNewAlert = () => setIsCreating(true);

  const emptyState = (
    <EmptyState
      icon={BellPlus}
      title={t('alerts.emptyTitle')}
      hint={t('alerts.emptyHint')}
      action={{ label: t('alerts.create'), onPress: openNewAlert }}
    />
  );

  return (
    <>
      {user ? (
        <>
          <PermissionBanner />
          <UnderlineTabs
            options={TABS}
            selectedOption={selectedTab}
            getLabel={(tab) => t(`alerts.tabs.${tab}`)}
            onSelect={(tab) => navigation.setParams({ tab })}
          />
          {selectedTab === 'history' ? (
            <AlertHistory />
          ) : (
            <AlertList emptyState={emptyState} onCreate={openNewAlert} onEdit={setEditedAlert} />
          )}
        </>
      ) : (
        <>
          <Banner
            icon={UserRound}
            message={t('alerts.guestBanner')}
            action={{ label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') }}
          />
          {emptyState}
        </>
      )}
      {isCreating && <AlertSheet onClose={() => setIsCreating(false)} />}
      {editedAlert && <AlertSheet alert={editedAlert} onClose={() => setEditedAlert(null)} />}
    </>
  );
}
