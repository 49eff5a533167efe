import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { createSeriesScale, PLOT_HEIGHT } from './seriesScale';

const MAX_BAR_WIDTH = 28;

interface ChartSeries {
  /** Shown in the legend. */
  name?: string;
  color: ColorName;
  /** The color of the bars below zero, if that differs. */
  negativeColor?: ColorName;
  /** One for each label. A null is a gap. */
  values: (number | null)[];
}

interface SeriesChartProps {
  title: string;
  type: 'bars' | 'lines';
  /** The periods, oldest first. The first and the last are shown. */
  labels: string[];
  series: ChartSeries[];
  formatValue: (value: number) => string;
}

function splitBySign(series: ChartSeries): ChartSeries[] {
  const { color, negativeColor, values } = series;
  if (!negativeColor) return [series];
  return [
    { color, values: values.map((value) => Math.max(value ?? 0, 0)) },
    { color: negativeColor, values: values.map((value) => Math.min(value ?? 0, 0)) },
  ];
}

/** A card that shows the trend of a few periods. A table beside it gives the figures. */
export function SeriesChart({ title, type, labels, series, formatValue }: SeriesChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const drawnSeries = series.filter(({ values }) => values.some((value) => value !== null));
  if (drawnSeries.length === 0) return null;

  const scale = createSeriesScale(
    drawnSeries.flatMap(({ values }) => values),
    width / labels.length,
  );
  const barWidth = Math.min(MAX_BAR_WIDTH, (0.65 * width) / labels.length);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {drawnSeries
          .filter(({ name }) => name)
          .map(({ name, color }) => (
            <AppText key={name} variant="caption" color={color}>
              {name}
            </AppText>
          ))}
      </View>
      <View aria-hidden style={styles.body}>
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width={width} height={PLOT_HEIGHT}>
            <Line x1={0} x2={width} y1={scale.zeroY} y2={scale.zeroY} stroke={colors.outline} />
            {drawnSeries.flatMap(splitBySign).map(({ color, values }) => (
              <Path
                key={color}
                d={type === 'bars' ? scale.getBarPath(values) : scale.getLinePath(values)}
                fill="none"
                stroke={colors[color]}
                strokeWidth={type === 'bars' ? barWidth : 2}
                strokeLinecap={type === 'bars' ? 'butt' : 'round'}
                strokeLinejoin="round"
              />
            ))}
          </Svg>
          <View style={styles.periodAxis}>
            <AppText variant="figureCaption" color="textHint">
              {labels[0]}
            </AppText>
            <AppText variant="figureCaption" color="textHint">
              {labels.at(-1)}
            </AppText>
          </View>
        </View>
        <View style={styles.valueAxis}>
          <AppText variant="figureCaption" color="textHint">
            {formatValue(scale.maxValue)}
          </AppText>
          <AppText variant="figureCaption" color="textHint">
            {formatValue(scale.minValue)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  body: { flexDirection: 'row', gap: SPACING.sm },
  plot: { flex: 1 },
  periodAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  valueAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
});
