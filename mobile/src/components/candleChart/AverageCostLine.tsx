import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { formatPrice, type PricedInstrument } from '../../format/prices';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel, LABEL_HEIGHT } from './ChartLabel';
import { PRICE_PANE_HEIGHT, type ChartLayout } from './chartLayout';

interface AverageCostLineProps {
  instrument: PricedInstrument;
  averageCost: number;
  layout: ChartLayout;
}

/** A dashed line and its legend. Outside the visible prices, the legend has an arrow instead. */
export function AverageCostLine({ instrument, averageCost, layout }: AverageCostLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { min, max, getY } = layout.priceScale;
  const { width } = layout.timeScale;
  const isVisible = averageCost >= min && averageCost <= max;
  const label = t('candles.averageCost', { price: formatPrice(averageCost, instrument) });
  const arrow = averageCost > max ? '↑' : '↓';

  return (
    <>
      {isVisible && (
        <Svg width={width} height={PRICE_PANE_HEIGHT} style={StyleSheet.absoluteFill}>
          <Path
            d={`M0 ${getY(averageCost)}h${width}`}
            stroke={colors.textPrimary}
            strokeDasharray="4 4"
          />
        </Svg>
      )}
      <ChartLabel
        text={isVisible ? `${label} ╌╌` : `${label} ${arrow}`}
        y={LABEL_HEIGHT / 2}
        side="left"
        color="textPrimary"
      />
    </>
  );
}
