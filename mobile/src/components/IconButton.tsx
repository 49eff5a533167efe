import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isSelected, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.target}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <Icon icon={icon} color={isSelected ? 'selection' : 'textSecondary'} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inputBackground,
  },
  selectedCircle: { borderColor: colors.selection, backgroundColor: colors.selectionBackground },
}));
