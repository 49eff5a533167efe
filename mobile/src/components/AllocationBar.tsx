import { View } from 'react-native';
import { formatPercent } from '../format/numbers';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface AllocationBarProps {
  label: string;
  /** A symbol or an amount after the label. */
  detail?: string;
  /** The share of the whole. 57.5 means 57.5%. */
  percent: number;
  /** The share that fills the bar, usually the largest one of its list. */
  maxPercent: number;
  onPress?: () => void;
}

/** One part of a whole: its label and share over a proportional bar. */
export function AllocationBar({ label, detail, percent, maxPercent, onPress }: AllocationBarProps) {
  const styles = useStyles();
  const filledPercent = percent > 0 ? (100 * percent) / maxPercent : 0;

  const content = (
    <View accessible={!onPress} style={styles.container}>
      <View style={styles.line}>
        <AppText variant="label" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="figureCaption" color="textHint">
            {detail}
          </AppText>
        )}
        <AppText variant="figure" style={styles.percent}>
          {formatPercent(percent)}
        </AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${filledPercent}%` }]} />
      </View>
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

const useStyles = createStylesHook((colors) => ({
  container: { justifyContent: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flexShrink: 1 },
  percent: { marginLeft: 'auto' },
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.inputBackground },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.selection },
}));
