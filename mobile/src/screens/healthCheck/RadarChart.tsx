import type { HealthDimension } from '@hongpan/core/research/healthCheckSchemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { formatNumber } from '../../format/numbers';
import { useTheme } from '../../theme/useTheme';

const WIDTH = 290;
const HEIGHT = 270;
const CHART_RADIUS = 86;
const LABEL_WIDTH = 76;
const LABEL_HEIGHT = 44;
const GRID_SCORES = [25, 50, 75, 100];

/** One axis for each dimension, clockwise from the top. A dimension without a score has no point. */
export function RadarChart({ dimensions }: { dimensions: HealthDimension[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  const axes = dimensions.map(({ key, score }, index) => {
    const angle = (2 * Math.PI * index) / dimensions.length;
    const getPoint = (axisScore: number): [x: number, y: number] => [
      WIDTH / 2 + (CHART_RADIUS * axisScore * Math.sin(angle)) / 100,
      HEIGHT / 2 - (CHART_RADIUS * axisScore * Math.cos(angle)) / 100,
    ];
    const [endX, endY] = getPoint(100);
    const labelPosition = {
      left: endX + ((Math.sin(angle) - 1) * LABEL_WIDTH) / 2,
      top: endY - ((Math.cos(angle) + 1) * LABEL_HEIGHT) / 2,
    };
    return { key, score, getPoint, endX, endY, labelPosition };
  });
  const scorePoints = axes.flatMap(({ score, getPoint }) =>
    score === null ? [] : [getPoint(score)],
  );

  // The dimension rows give screen readers the same scores.
  return (
    <View aria-hidden style={styles.chart}>
      <Svg width={WIDTH} height={HEIGHT}>
        {GRID_SCORES.map((gridScore) => (
          <Polygon
            key={gridScore}
            points={axes.map((axis) => axis.getPoint(gridScore)).join(' ')}
            fill="none"
            stroke={colors.outline}
          />
        ))}
        {axes.map(({ key, endX, endY }) => (
          <Line
            key={key}
            x1={WIDTH / 2}
            y1={HEIGHT / 2}
            x2={endX}
            y2={endY}
            stroke={colors.divider}
          />
        ))}
        {scorePoints.length > 1 && (
          <Polygon
            points={scorePoints.join(' ')}
            fill={colors.selection}
            fillOpacity={0.25}
            stroke={colors.selection}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {scorePoints.map(([x, y], index) => (
          <Circle key={index} cx={x} cy={y} r={3} fill={colors.selection} />
        ))}
      </Svg>
      {axes.map(({ key, score, labelPosition }) => (
        <View key={key} style={[styles.label, labelPosition]}>
          <AppText variant="caption" color="textSecondary">
            {t(`healthCheck.axes.${key}`)}
          </AppText>
          <AppText variant="figure">{formatNumber(score)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
