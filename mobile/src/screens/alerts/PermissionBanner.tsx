import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { usePushPermission, usePushPermissionActions } from '../../push/usePushPermission';

export function PermissionBanner() {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const { requestPermission, openSettings } = usePushPermissionActions();

  if (permission === 'denied') {
    const action = { label: t('alerts.permission.openSettings'), onPress: openSettings };
    return (
      <Banner
        isWarning
        icon={BellOff}
        message={t('alerts.permission.deniedBanner')}
        action={action}
      />
    );
  }
  if (permission === 'undetermined') {
    const action = { label: t('alerts.permission.allow'), onPress: requestPermission };
    return <Banner icon={Bell} message={t('alerts.permission.requestBanner')} action={action} />;
  }
  return null;
}
