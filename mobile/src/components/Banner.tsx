import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  action: { label: string; onPress: () => void };
  isWarning?: boolean;
}

/** A full-width line with a lasting state and the action that resolves it. */
export function Banner({ icon, message, action, isWarning }: BannerProps) {
  const styles = useStyles();
  const color = isWarning ? 'warning' : 'textSecondary';
  return (
    <View style={styles.banner}>
      <Icon icon={icon} color={color} size={16} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
      <TextButton {...action} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
}));
