import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNotificationSettings, useUpdateNotificationSettings } from '../../api/useNotifications';
import { useUser } from '../../auth/useUser';
import { AppSwitch } from '../../components/AppSwitch';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { QueryContent } from '../../components/QueryContent';
import { SkeletonRows } from '../../components/Skeleton';
import { usePushPermission, usePushPermissionActions } from '../../push/usePushPermission';
import { SPACING } from '../../theme/layout';
import { useShowErrorToast } from '../../toasts/useShowErrorToast';

/** Account's card with the system's permission and, for a signed-in user, the email switch. */
export function NotificationSettingsCard() {
  const { t } = useTranslation();
  const user = useUser();
  const permission = usePushPermission();
  const { requestPermission, openSettings } = usePushPermissionActions();

  return (
    <Card isPadded={false}>
      <MenuRow
        icon={Bell}
        title={t('alerts.permission.title')}
        hint={t(permission ? `alerts.permission.states.${permission}` : 'common.loading')}
        onPress={permission === 'undetermined' ? requestPermission : openSettings}
      />
      {user && <Divider />}
      {user && <EmailSwitchRow />}
    </Card>
  );
}

function EmailSwitchRow() {
  const { t } = useTranslation();
  const showErrorToast = useShowErrorToast();
  const settingsQuery = useNotificationSettings();
  const update = useUpdateNotificationSettings();

  function setIsEnabled(is_email_enabled: boolean) {
    update.mutate({ is_email_enabled }, { onError: showErrorToast });
  }

  return (
    <QueryContent query={settingsQuery} skeleton={<SkeletonRows rowCount={1} />}>
      {(settings) => (
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="subheading">{t('alerts.email')}</AppText>
            <AppText variant="caption" color="textHint">
              {t('alerts.emailHint')}
            </AppText>
          </View>
          <AppSwitch
            label={t('alerts.email')}
            isOn={(update.isPending ? update.variables : settings).is_email_enabled}
            onChange={setIsEnabled}
          />
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
});
