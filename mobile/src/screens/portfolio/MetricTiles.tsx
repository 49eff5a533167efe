import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SkeletonBlock } from '../../components/Skeleton';
import { useActionHistories } from '../../portfolio/useActionHistories';
import type { ColorName } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/layout';
import { createStylesHook } from '../../theme/useTheme';

interface Metric {
  label: string;
  value: string;
  color?: ColorName;
  /** A second line under the value. */
  detail?: string;
}

/** A tab's totals, two to a row, over `children`. All wait for the corporate actions to load. */
export function MetricTiles({ metrics, children }: PropsWithChildren<{ metrics: Metric[] }>) {
  const styles = useStyles();
  const { isLoading } = useActionHistories();
  if (isLoading) return <SkeletonBlock height={172} />;

  return (
    <View testID="portfolio-totals" style={styles.container}>
      <View style={styles.grid}>
        {metrics.map(({ label, value, color, detail }) => (
          <View key={label} accessible style={styles.tile}>
            <AppText variant="caption" color="textHint">
              {label}
            </AppText>
            <AppText variant="figureStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {value}
            </AppText>
            {detail !== undefined && (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
}));
