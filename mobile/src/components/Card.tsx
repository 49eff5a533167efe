import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';

interface CardProps extends ViewProps {
  /** False for a card of rows that bring their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
}));
