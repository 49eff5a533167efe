import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import type { ChartScale } from './chartScale';
import type { PricePoint } from './priceSeries';

export const VOLUME_HEIGHT = 24;

const MAX_BAR_WIDTH = 8;

export const VolumeBars = memo(function VolumeBars({
  points,
  scale,
}: {
  points: PricePoint[];
  scale: ChartScale;
}) {
  const { colors } = useTheme();
  const maxVolume = Math.max(...points.map((point) => point.volume ?? 0));
  if (maxVolume === 0) return null;

  const barCommands = points.map(({ slot, volume }) => {
    const barHeight = ((volume ?? 0) / maxVolume) * VOLUME_HEIGHT;
    return `M${scale.getX(slot).toFixed(1)} ${VOLUME_HEIGHT}v${(-barHeight).toFixed(1)}`;
  });

  return (
    <Svg width={scale.width} height={VOLUME_HEIGHT}>
      <Path
        d={barCommands.join('')}
        stroke={colors.outline}
        strokeWidth={Math.min(scale.slotWidth * 0.8, MAX_BAR_WIDTH)}
      />
    </Svg>
  );
});
