import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} size={28} />
      </View>
      <AppText role="heading" variant="subheading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textHint" style={styles.text}>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xxl },
  iconCircle: {
    marginBottom: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inputBackground,
  },
  text: { textAlign: 'center' },
  action: { marginTop: SPACING.md },
}));
