import { calculateChange } from '@hongpan/core/quotes/priceChange';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { countDecimals, formatNumber, formatSignedPercent } from '../../format/numbers';
import { formatPrice, formatPriceChange, formatVolume } from '../../format/prices';
import { useLanguage } from '../../i18n/useLanguage';
import { useLiveColor } from '../../quotes/quoteHooks';
import { getDirectionColor } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { formatCandleDate } from './candleLabels';
import type { IndicatorPaneName } from './chartPreferenceStore';
import { FigureLine, type Figure } from './FigureLine';
import { AVERAGE_LINES, INDICATOR_PANES } from './indicatorStyles';
import type { InteractionStore } from './interactionStore';
import type { CandleSeries } from './useCandleSeries';

const PRICE_KEYS = ['open', 'high', 'low', 'close'] as const;

interface ReadoutProps {
  store: InteractionStore;
  series: CandleSeries;
}

/** Returns the candle under the crosshair, or else the latest. */
function useSelectedCandle({ store, series }: ReadoutProps) {
  const index = useStore(store, (state) => state.crosshairIndex);
  return (index === null ? undefined : series.candles[index]) ?? series.lastCandle;
}

export const CandleReadout = memo(function CandleReadout(props: ReadoutProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { instrument, period } = props.series;
  const candle = useSelectedCandle(props);
  const { change, change_pct } = calculateChange(candle.close, candle.reference_price);
  const changeColor = useLiveColor(change);

  const summary: Figure[] = [{ value: formatCandleDate(candle, period), color: 'textSecondary' }];
  if (change !== null) {
    const changeText = formatPriceChange(change, candle.close, instrument);
    summary.push({ value: `${changeText} ${formatSignedPercent(change_pct)}`, color: changeColor });
  }
  if (candle.volume) {
    const value = formatVolume(candle.volume, instrument, language);
    summary.push({ label: t('candles.volume'), value });
  }

  return (
    <View testID="candle-readout" accessible style={styles.candleReadout}>
      <FigureLine figures={summary} />
      <FigureLine
        figures={PRICE_KEYS.map((key) => ({
          label: t(`candles.${key}`),
          value: formatPrice(candle[key], instrument),
        }))}
      />
      <FigureLine
        figures={AVERAGE_LINES.map(({ key, label, color }) => ({
          label,
          color,
          value: formatPrice(candle[key], instrument),
        }))}
      />
    </View>
  );
});

export const IndicatorReadout = memo(function IndicatorReadout(
  props: ReadoutProps & { pane: IndicatorPaneName },
) {
  const candle = useSelectedCandle(props);
  const { lines, histogram } = INDICATOR_PANES[props.pane];
  // MACD is a difference of prices, so a lower price needs more decimals.
  const decimals = props.pane === 'MACD' ? Math.max(2, countDecimals(candle.close, 5)) : 2;
  const indicators = histogram
    ? [...lines, { ...histogram, color: getDirectionColor(candle[histogram.key]) }]
    : lines;

  return (
    <View testID="indicator-readout" accessible style={styles.indicatorReadout}>
      <FigureLine
        figures={indicators.map(({ key, label, color }) => ({
          label,
          color,
          value: formatNumber(candle[key], decimals),
        }))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  candleReadout: { gap: 2 },
  indicatorReadout: { marginTop: SPACING.sm },
});
