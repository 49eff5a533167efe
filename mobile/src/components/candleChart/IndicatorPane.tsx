import { View } from 'react-native';
import Svg from 'react-native-svg';
import { formatNumber } from '../../format/numbers';
import { getDirectionColor } from '../../theme/colors';
import { createValueScale } from '../charts/valueScale';
import { ChartLabel } from './ChartLabel';
import type { ChartLayout } from './chartLayout';
import type { IndicatorPaneName } from './chartPreferenceStore';
import { INDICATOR_PANES } from './indicatorStyles';
import { Bars, GridLines, IndicatorLines } from './PlotShapes';

export const INDICATOR_PANE_HEIGHT = 72;

const PANE_INSET = 4;

export function IndicatorPane({ pane, layout }: { pane: IndicatorPaneName; layout: ChartLayout }) {
  const { lines, histogram, baseRange, gridValues } = INDICATOR_PANES[pane];
  const { visibleCandles, timeScale } = layout;
  const series = histogram ? [...lines, histogram] : lines;
  const values = visibleCandles.flatMap((candle) => series.map(({ key }) => candle[key]));
  const scale = createValueScale(
    [...baseRange, ...values],
    PANE_INSET,
    INDICATOR_PANE_HEIGHT - PANE_INSET,
  );
  const histogramBars = visibleCandles.flatMap((candle) => {
    const value = histogram && candle[histogram.key];
    if (!value) return [];
    const color = getDirectionColor(value);
    return { x: candle.x, color, startY: scale.getY(0), endY: scale.getY(value) };
  });

  return (
    <View>
      <Svg width={timeScale.width} height={INDICATOR_PANE_HEIGHT}>
        <GridLines values={gridValues} scale={scale} width={timeScale.width} />
        <Bars bars={histogramBars} width={timeScale.barWidth} opacity={0.7} />
        <IndicatorLines lines={lines} candles={visibleCandles} scale={scale} />
      </Svg>
      {gridValues.map((value) => (
        <ChartLabel key={value} text={formatNumber(value)} y={scale.getY(value)} />
      ))}
    </View>
  );
}
