import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SELECTED_LABEL_COLORS = { inverted: 'onPrimary', tinted: 'selection' } as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** A selected filter is inverted. A selected group or an active action is tinted. */
  selectedStyle?: 'inverted' | 'tinted';
  role?: 'button' | 'radio' | 'checkbox';
  /** Shares its row's spare width, so it needs less padding of its own. */
  isStretched?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  selectedStyle = 'inverted',
  role = 'button',
  isStretched,
  style,
}: ChipProps) {
  const styles = useStyles();
  const labelColor = isSelected ? SELECTED_LABEL_COLORS[selectedStyle] : 'textSecondary';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, isStretched && styles.stretchedTarget, style]}
    >
      <View
        style={[
          styles.pill,
          isStretched && styles.stretchedPill,
          isSelected && styles[selectedStyle],
        ]}
      >
        {icon && <Icon icon={icon} color={labelColor} size={16} />}
        <AppText variant="label" color={labelColor} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 32,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inputBackground,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { paddingHorizontal: SPACING.sm },
  inverted: { borderColor: colors.primary, backgroundColor: colors.primary },
  tinted: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
}));
