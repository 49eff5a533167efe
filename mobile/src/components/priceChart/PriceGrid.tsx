import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatPrice, type PricedInstrument } from '../../format/prices';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { LABEL_HEIGHT, type ChartScale } from './chartScale';

interface PriceGridProps {
  instrument: PricedInstrument;
  scale: ChartScale;
  referencePrice: number | null;
}

/** The labelled top and bottom of the price range, and the dashed reference line. */
export const PriceGrid = memo(function PriceGrid({
  instrument,
  scale,
  referencePrice,
}: PriceGridProps) {
  const { colors } = useTheme();
  const { width, height, minPrice, maxPrice, getY } = scale;
  const getLineEnds = (y: number) => ({ x1: 0, x2: width, y1: y, y2: y });

  return (
    <View style={styles.container}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Line {...getLineEnds(LABEL_HEIGHT)} stroke={colors.divider} />
        <Line {...getLineEnds(height - LABEL_HEIGHT)} stroke={colors.divider} />
        {referencePrice !== null && (
          <Line
            {...getLineEnds(getY(referencePrice))}
            stroke={colors.textHint}
            strokeDasharray="3 4"
          />
        )}
      </Svg>
      <AppText variant="figureCaption" color="textHint">
        {formatPrice(maxPrice, instrument)}
      </AppText>
      <AppText variant="figureCaption" color="textHint">
        {formatPrice(minPrice, instrument)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'flex-end', justifyContent: 'space-between' },
});
