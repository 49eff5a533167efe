import type { PriceBand } from '@hongpan/core/research/valuationSchemas';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook, useTheme } from '../../theme/useTheme';
import { getMarkerPosition, ZONE_SEGMENTS } from './rangeScale';

const MARKER_SIZE = 20;

interface RangeBarProps {
  band: PriceBand;
  price: number | undefined;
  priceLabel: string;
}

/** The four price zones, with a marker at `price`. */
export function RangeBar({ band, price, priceLabel }: RangeBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const position = price === undefined ? null : getMarkerPosition(price, band);

  return (
    <View style={styles.container}>
      {position !== null && (
        <View style={styles.labelRow}>
          <View style={{ flex: position }} />
          <AppText variant="figureCaption">{priceLabel}</AppText>
          <View style={{ flex: 1 - position }} />
        </View>
      )}
      <View style={styles.track}>
        {Object.entries(ZONE_SEGMENTS).map(([zone, { width, color, opacity }]) => (
          <View
            key={zone}
            style={[styles.segment, { flex: width, opacity, backgroundColor: colors[color] }]}
          />
        ))}
        {position !== null && <View style={[styles.marker, { left: `${position * 100}%` }]} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.xs },
  labelRow: { flexDirection: 'row' },
  track: { flexDirection: 'row', alignItems: 'center', gap: 2, height: MARKER_SIZE },
  segment: { height: 8, borderRadius: RADIUS.tag },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.cardBackground,
    backgroundColor: colors.textPrimary,
  },
}));
