import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  onPress: () => void;
  /** A tag or count before the chevron. */
  accessory?: ReactNode;
}

/** A row that opens another screen. It belongs in a `Card` without padding. */
export function MenuRow({ icon, title, hint, onPress, accessory }: MenuRowProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={icon} size={20} />
      </View>
      <View style={styles.texts}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="caption" color="textHint">
          {hint}
        </AppText>
      </View>
      {accessory}
      <Icon icon={ChevronRight} color="textHint" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  iconTile: {
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inputBackground,
  },
  texts: { flex: 1, gap: 2 },
}));
