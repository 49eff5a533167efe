import type { AlertNotification } from '@hongpan/core/alerts/notificationSchemas';
import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { formatPrice } from '../../format/prices';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useInstrument } from '../../quotes/quoteHooks';
import { getDirectionColor } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { FiringTime } from './FiringTime';
import { formatDerivedPrice, formatRule } from './formatAlerts';
import { SymbolTitle } from './SymbolTitle';

export const HistoryRow = memo(function HistoryRow({
  notification,
}: {
  notification: AlertNotification;
}) {
  const { t } = useTranslation();
  const openInstrument = useOpenInstrument();
  const { symbol, last, reference_price } = notification;
  const instrument = useInstrument(symbol);
  const { change } = calculateChange(last, reference_price);

  return (
    <Touchable testID="history-row" onPress={() => openInstrument(symbol)} style={styles.row}>
      <View style={styles.rule}>
        <SymbolTitle symbol={symbol} />
        <View style={styles.ruleLine}>
          <AppText variant="figure" color="textSecondary">
            {formatRule(notification, t)}
          </AppText>
          {notification.is_sample && <Tag label={t('alerts.sample')} />}
        </View>
      </View>
      <View style={styles.tick}>
        <AppText variant="figureStrong" color={getDirectionColor(change)}>
          {instrument ? formatPrice(last, instrument) : formatDerivedPrice(last)}
        </AppText>
        <FiringTime timestamp={notification.fired_at} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rule: { flex: 1, gap: SPACING.xs },
  ruleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  tick: { alignItems: 'flex-end', gap: SPACING.xs },
});
