import type { EtfInfo } from '@hongpan/core/etfs/etfSchemas';
import type { Instrument } from '@hongpan/core/instruments/instrumentSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEtfInfo } from '../../api/useEtfInfo';
import { AppText } from '../../components/AppText';
import { QueryContent } from '../../components/QueryContent';
import { formatSignedPercent } from '../../format/numbers';
import { getDirectionColor } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { DatedCard } from './DatedCard';

export function EtfReturnsTab({ instrument }: { instrument: Instrument }) {
  const { t } = useTranslation();
  const etfQuery = useEtfInfo(instrument.symbol);

  return (
    <QueryContent query={etfQuery}>
      {(etf) => (
        <DatedCard title={t('etf.returns.totalReturn')} date={etf.as_of}>
          <ReturnBars returns={etf.returns} />
          <AppText variant="caption" color="textHint">
            {t('etf.returns.note')}
          </AppText>
        </DatedCard>
      )}
    </QueryContent>
  );
}

function ReturnBars({ returns }: Pick<EtfInfo, 'returns'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const maxMagnitude = Math.max(...returns.map(({ return_pct }) => Math.abs(return_pct ?? 0)));

  return returns.map(({ period, return_pct }) => {
    const color = getDirectionColor(return_pct);
    const widthPercent = return_pct ? (100 * Math.abs(return_pct)) / maxMagnitude : 0;
    return (
      <View key={period} testID={`return-${period}`} accessible style={styles.row}>
        <AppText color="textSecondary" style={styles.period}>
          {t(`etf.periods.${period}`)}
        </AppText>
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${widthPercent}%`, backgroundColor: colors[color] }]}
          />
        </View>
        <AppText variant="figure" color={color} style={styles.percent}>
          {formatSignedPercent(return_pct)}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  period: { minWidth: 40 },
  track: { flex: 1 },
  bar: { height: 10, borderRadius: RADIUS.tag },
  percent: { minWidth: 90, textAlign: 'right' },
});
