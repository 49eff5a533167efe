import type { Alert } from '@hongpan/core/alerts/alertSchemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditAlerts } from '../../api/useAlerts';
import { AppSwitch } from '../../components/AppSwitch';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/layout';
import { useShowErrorToast } from '../../toasts/useShowErrorToast';
import { AlertProgress } from './AlertProgress';
import { formatRule } from './formatAlerts';
import { SymbolTitle } from './SymbolTitle';

const STATE_COLORS = { active: 'selection', triggered: 'warning', off: 'textHint' } as const;

interface AlertCardProps {
  alert: Alert;
  onEdit: (alert: Alert) => void;
}

export const AlertCard = memo(function AlertCard({ alert, onEdit }: AlertCardProps) {
  const { t } = useTranslation();
  return (
    <Card testID="alert-card" isPadded={false} style={styles.card}>
      <Touchable
        accessibilityHint={t('alerts.edit')}
        onPress={() => onEdit(alert)}
        style={styles.body}
      >
        <SymbolTitle symbol={alert.symbol} />
        <View style={styles.ruleLine}>
          <AppText
            variant="figureStrong"
            color={alert.state === 'off' ? 'textHint' : 'textPrimary'}
          >
            {formatRule(alert, t)}
          </AppText>
          <Tag label={t(`alerts.states.${alert.state}`)} color={STATE_COLORS[alert.state]} />
        </View>
        <AlertProgress alert={alert} />
      </Touchable>
      {/* The list recycles cards, and the key keeps a pending change with its own alert. */}
      <AlertSwitch key={alert.id} alert={alert} />
    </Card>
  );
});

function AlertSwitch({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const showErrorToast = useShowErrorToast();
  const { mutate: editAlerts, isPending, variables: edit } = useEditAlerts();
  const state = isPending && edit.method === 'PATCH' ? edit.body.state : alert.state;

  function setIsOn(isOn: boolean) {
    editAlerts(
      { method: 'PATCH', id: alert.id, body: { state: isOn ? 'active' : 'off' } },
      { onError: showErrorToast },
    );
  }

  const label = `${alert.symbol} ${formatRule(alert, t)}`;
  return <AppSwitch label={label} isOn={state !== 'off'} onChange={setIsOn} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  body: { flex: 1, gap: SPACING.xs, padding: SPACING.md, paddingLeft: SPACING.lg },
  ruleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
