import Svg from 'react-native-svg';
import { createValueScale, listGridValues } from '../charts/valueScale';
import { PRICE_PANE_HEIGHT, VOLUME_TOP_Y, type ChartLayout } from './chartLayout';
import { getCandleColor } from './chartPaths';
import { AVERAGE_LINES } from './indicatorStyles';
import { Bars, GridLines, IndicatorLines } from './PlotShapes';

/** The candles, their moving averages and their volume. */
export function PricePane({ layout }: { layout: ChartLayout }) {
  const { visibleCandles, timeScale, priceScale } = layout;
  const { width, barWidth } = timeScale;
  const { getY } = priceScale;
  const volumes = visibleCandles.map((candle) => candle.volume);
  const volumeScale = createValueScale([0, ...volumes], VOLUME_TOP_Y, PRICE_PANE_HEIGHT);

  const wicks = [];
  const bodies = [];
  const volumeBars = [];
  for (const candle of visibleCandles) {
    const { x, open, high, low, close, volume } = candle;
    const color = getCandleColor(candle);
    wicks.push({ x, color, startY: getY(high), endY: getY(low) });
    bodies.push({ x, color, startY: getY(open), endY: getY(close) });
    if (volume) {
      volumeBars.push({ x, color, startY: PRICE_PANE_HEIGHT, endY: volumeScale.getY(volume) });
    }
  }

  return (
    <Svg width={width} height={PRICE_PANE_HEIGHT}>
      <GridLines values={listGridValues(priceScale)} scale={priceScale} width={width} />
      <Bars bars={volumeBars} width={barWidth} opacity={0.5} />
      <Bars bars={wicks} width={Math.min(1, barWidth)} />
      <Bars bars={bodies} width={barWidth} />
      <IndicatorLines lines={AVERAGE_LINES} candles={visibleCandles} scale={priceScale} />
    </Svg>
  );
}
