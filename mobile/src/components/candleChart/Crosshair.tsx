import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatNumber } from '../../format/numbers';
import { formatPrice } from '../../format/prices';
import { createStylesHook } from '../../theme/useTheme';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { VOLUME_TOP_Y, type ChartLayout } from './chartLayout';
import type { InteractionStore } from './interactionStore';
import type { CandleSeries } from './useCandleSeries';

interface CrosshairProps {
  store: InteractionStore;
  series: CandleSeries;
  layout: ChartLayout;
}

/** Two lines through the close of the selected candle, with that price and the candle's ex-dates. */
export function Crosshair({ store, series, layout }: CrosshairProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = useStore(store, (state) => state.crosshairIndex);
  const candle = index !== null && series.candles[index];
  if (!candle) return null;

  const { width, getX } = layout.timeScale;
  const x = getX(index);
  const y = layout.priceScale.getY(candle.close);
  const exDateTexts = series.exDates
    .filter((exDate) => exDate.index === index)
    .map(({ type, amount }) => {
      const name = t(`candles.exDateNames.${type}`);
      return amount === null ? name : `${name} ${formatNumber(amount, 0, 4)}`;
    });

  return (
    <View testID="crosshair" style={StyleSheet.absoluteFill}>
      <View style={[styles.verticalLine, { transform: [{ translateX: x }] }]} />
      <View style={[styles.horizontalLine, { width, transform: [{ translateY: y }] }]} />
      <ChartLabel
        text={formatPrice(candle.close, series.instrument)}
        y={y}
        color="onPrimary"
        backgroundColor="primary"
      />
      {exDateTexts.length > 0 && (
        <ChartLabel
          text={exDateTexts.join(' · ')}
          y={VOLUME_TOP_Y + LABEL_HEIGHT / 2}
          side={x < width / 2 ? 'right' : 'left'}
          color="selection"
          backgroundColor="selectionBackground"
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  verticalLine: {
    position: 'absolute',
    left: -0.5,
    width: 1,
    height: '100%',
    backgroundColor: colors.textHint,
  },
  horizontalLine: { position: 'absolute', top: -0.5, height: 1, backgroundColor: colors.textHint },
}));
