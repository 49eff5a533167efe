import { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import type { ValueScale } from '../charts/valueScale';
import type { VisibleCandle } from './chartLayout';
import { createBarPaths, createLinePath, type VerticalBar } from './chartPaths';
import type { IndicatorLine } from './indicatorStyles';

// Each of these draws a fixed number of SVG paths, however many candles are visible.

interface BarsProps {
  bars: VerticalBar[];
  width: number;
  opacity?: number;
}

export function Bars({ bars, width, opacity }: BarsProps) {
  const { colors } = useTheme();
  return createBarPaths(bars).map(([color, path]) => (
    <Path key={color} d={path} stroke={colors[color]} strokeWidth={width} strokeOpacity={opacity} />
  ));
}

interface IndicatorLinesProps {
  lines: IndicatorLine[];
  candles: VisibleCandle[];
  scale: ValueScale;
}

export function IndicatorLines({ lines, candles, scale }: IndicatorLinesProps) {
  const { colors } = useTheme();
  return lines.map(({ key, color }) => {
    const points = candles.map(({ x, [key]: value }) =>
      value === null ? null : { x, y: scale.getY(value) },
    );
    return (
      <Path
        key={key}
        d={createLinePath(points)}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.2}
      />
    );
  });
}

interface GridLinesProps {
  values: number[];
  scale: ValueScale;
  width: number;
}

export function GridLines({ values, scale, width }: GridLinesProps) {
  const { colors } = useTheme();
  const path = values.map((value) => `M0 ${scale.getY(value)}h${width}`).join('');
  return <Path d={path} stroke={colors.divider} />;
}
