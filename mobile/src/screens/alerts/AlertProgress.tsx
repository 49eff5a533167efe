import type { Alert } from '@hongpan/core/alerts/alertSchemas';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LivePrice } from '../../components/quotes/LivePrice';
import { useInstrument, useQuote } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { FiringTime } from './FiringTime';
import { formatDistance } from './formatAlerts';

/** The live price, with the distance to the target or, once triggered, the time of firing. */
export function AlertProgress({ alert }: { alert: Alert }) {
  const { t } = useTranslation();
  const instrument = useInstrument(alert.symbol);
  const quote = useQuote(alert.symbol);

  return (
    <View style={styles.line}>
      <LabelledFigure label={t('alerts.currentPrice')}>
        {instrument && <LivePrice instrument={instrument} quote={quote} variant="figureCaption" />}
      </LabelledFigure>
      {alert.state === 'triggered' && alert.last_fired_at ? (
        <LabelledFigure label={t('alerts.firedAt')}>
          <FiringTime timestamp={alert.last_fired_at} />
        </LabelledFigure>
      ) : (
        <LabelledFigure label={t('alerts.distance')}>
          <AppText variant="figureCaption" color="textSecondary">
            {formatDistance(alert, quote, t)}
          </AppText>
        </LabelledFigure>
      )}
    </View>
  );
}

function LabelledFigure({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.figure}>
      <AppText variant="caption" color="textHint">
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  figure: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
});
