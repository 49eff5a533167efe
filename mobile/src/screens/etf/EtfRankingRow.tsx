import type { EtfMetric, RankedEtf } from '@hongpan/core/etfs/etfSchemas';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LivePrice } from '../../components/quotes/LivePrice';
import { QuoteTimestamp } from '../../components/quotes/QuoteTimestamp';
import { Touchable } from '../../components/Touchable';
import { getDisplayName } from '../../format/names';
import { formatSignedPercent } from '../../format/numbers';
import { formatPriceChange } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useOpenInstrument } from '../../navigation/useOpenInstrument';
import { useLiveColor, useQuote } from '../../quotes/quoteHooks';
import { SPACING } from '../../theme/layout';
import { describeMetric } from './describeMetric';

export const METRIC_COLUMN_WIDTH = 88;

interface EtfRankingRowProps {
  etf: RankedEtf;
  metric: EtfMetric;
}

export const EtfRankingRow = memo(function EtfRankingRow({ etf, metric }: EtfRankingRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openInstrument = useOpenInstrument();
  const quote = useQuote(etf.symbol) ?? etf;
  const { figure, caption, signedValue } = describeMetric(
    { ...etf, ...quote },
    metric,
    t,
    language,
  );
  const changeColor = useLiveColor(quote.change);
  const metricColor = useLiveColor(signedValue);

  return (
    <Touchable
      testID={`etf-${etf.symbol}`}
      onPress={() => openInstrument(etf.symbol)}
      style={styles.row}
    >
      <View style={styles.names}>
        <AppText variant="subheading" numberOfLines={2}>
          {getDisplayName(etf, language)}
        </AppText>
        <View style={styles.symbolAndTime}>
          <AppText variant="figureCaption" color="textSecondary">
            {etf.symbol}
          </AppText>
          <QuoteTimestamp market={etf.market} quote={quote} />
        </View>
      </View>
      <View style={styles.price}>
        <LivePrice instrument={etf} quote={quote} variant="figure" />
        <AppText variant="figureCaption" color={changeColor}>
          {metric === 'change'
            ? formatPriceChange(quote.change, quote.last, etf)
            : formatSignedPercent(quote.change_pct)}
        </AppText>
      </View>
      <View style={styles.metric}>
        <AppText testID="etf-metric" variant="figureStrong" color={metricColor}>
          {figure}
        </AppText>
        {caption !== null && (
          <AppText variant="caption" color="textHint">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  names: { flex: 1 },
  symbolAndTime: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  price: { alignItems: 'flex-end' },
  metric: { alignItems: 'flex-end', minWidth: METRIC_COLUMN_WIDTH },
});
