import type { Candle } from '@hongpan/core/candles/candleSchemas';
import { roundToDecimals } from '@hongpan/core/numbers/rounding';
import { getDirectionColor, type ColorName } from '../../theme/colors';

// The body of a candle that closed at its open is still drawn.
const MIN_BAR_HEIGHT = 1;

/** A wick, a body, or a bar of volume or of a histogram. Its ends can be in either order. */
export interface VerticalBar {
  x: number;
  startY: number;
  endY: number;
  color: ColorName;
}

/** A candle without a body, such as one that is locked at its limit, takes its change's color. */
export function getCandleColor({ open, close, reference_price }: Candle): ColorName {
  return getDirectionColor(close === open ? close - (reference_price ?? close) : close - open);
}

function roundCoordinate(coordinate: number): number {
  return roundToDecimals(coordinate, 1);
}

/** Returns one SVG path for each color of `bars`. The stroke's width is the bars' width. */
export function createBarPaths(bars: readonly VerticalBar[]): [ColorName, string][] {
  const pathsByColor = new Map<ColorName, string>();
  for (const { x, startY, endY, color } of bars) {
    const height = Math.max(Math.abs(endY - startY), MIN_BAR_HEIGHT);
    const topY = (startY + endY - height) / 2;
    const commands = `M${roundCoordinate(x)} ${roundCoordinate(topY)}v${roundCoordinate(height)}`;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + commands);
  }
  return [...pathsByColor];
}

/** The line has a gap at each null. */
export function createLinePath(points: readonly ({ x: number; y: number } | null)[]): string {
  const commands = points.map((point, index) => {
    if (!point) return '';
    const command = points[index - 1] ? 'L' : 'M';
    return `${command}${roundCoordinate(point.x)} ${roundCoordinate(point.y)}`;
  });
  return commands.join('');
}
