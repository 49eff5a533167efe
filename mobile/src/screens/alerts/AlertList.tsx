import { MAX_ALERT_COUNT, type Alert } from '@hongpan/core/alerts/alertSchemas';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAlerts } from '../../api/useAlerts';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { QueryContent } from '../../components/QueryContent';
import { ScreenList } from '../../components/ScreenList';
import { Toolbar } from '../../components/Toolbar';
import { useQuoteSubscription } from '../../quotes/quoteHooks';
import { AlertCard } from './AlertCard';

interface AlertListProps {
  emptyState: ReactNode;
  onCreate: () => void;
  onEdit: (alert: Alert) => void;
}

export function AlertList({ emptyState, onCreate, onEdit }: AlertListProps) {
  const { t } = useTranslation();
  const alertsQuery = useAlerts();
  useQuoteSubscription([...new Set(alertsQuery.data?.items.map((alert) => alert.symbol))]);
  if (alertsQuery.data?.items.length === 0) return emptyState;

  return (
    <QueryContent query={alertsQuery}>
      {({ items }) => (
        <>
          <Toolbar>
            <View style={styles.toolbarRow}>
              <AppText variant="caption" color="textHint">
                {t('alerts.usage', { used: items.length, limit: MAX_ALERT_COUNT })}
              </AppText>
              <Chip icon={Plus} label={t('alerts.create')} isSelected onPress={onCreate} />
            </View>
          </Toolbar>
          <ScreenList
            data={items}
            keyExtractor={(alert) => alert.id}
            renderItem={({ item }) => <AlertCard alert={item} onEdit={onEdit} />}
            ItemSeparatorComponent={null}
          />
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  toolbarRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
