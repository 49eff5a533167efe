import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { ChartScale } from './chartScale';
import type { PricePoint } from './priceSeries';

// LineChart draws its plot this far below its own top edge.
const LINE_CHART_TOP_PADDING = 10;

interface PriceLineProps {
  /** One point for each slot. */
  points: PricePoint[];
  scale: ChartScale;
  color: ColorName;
  /** `pointerIndex` is an index into `points`, or -1 when the finger lifts. */
  onPointerChange: (pointer: { pointerIndex: number; pointerX: number }) => void;
}

/** The line, its area fill and the crosshair. */
export const PriceLine = memo(function PriceLine({
  points,
  scale,
  color,
  onPointerChange,
}: PriceLineProps) {
  const { colors } = useTheme();
  // Values are heights in pixels, so that the line shares one scale with the labels and the grid.
  const data = useMemo(
    () => points.map((point) => ({ value: scale.height - scale.getY(point.price) })),
    [points, scale],
  );
  const startX = scale.getX(points[0]?.slot ?? 0);

  return (
    <View style={styles.container}>
      <LineChart
        data={data}
        width={scale.width}
        height={scale.height}
        maxValue={scale.height}
        spacing={scale.slotWidth}
        initialSpacing={startX}
        endSpacing={Math.max(0, scale.width - startX - points.length * scale.slotWidth)}
        disableScroll
        hideAxesAndRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        xAxisLabelsHeight={0}
        yAxisExtraHeight={LINE_CHART_TOP_PADDING}
        hideDataPoints={points.length > 1}
        dataPointsColor={colors[color]}
        color={colors[color]}
        thickness={1.5}
        areaChart
        startFillColor={colors[color]}
        endFillColor={colors[color]}
        startOpacity={0.22}
        endOpacity={0}
        getPointerProps={onPointerChange}
        pointerConfig={{
          radius: 4,
          pointerColor: colors.textPrimary,
          pointerStripColor: colors.textHint,
          pointerStripWidth: 1,
          pointerStripHeight: scale.height,
          pointerVanishDelay: 0,
          resetPointerIndexOnRelease: true,
          resetPointerOnDataChange: false,
          pointerEvents: 'none',
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', top: -LINE_CHART_TOP_PADDING, left: 0, right: 0 },
});
