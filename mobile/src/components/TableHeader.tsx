import { View, type StyleProp, type TextStyle } from 'react-native';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';

interface TableHeaderProps {
  /** A column's `style` gives it the width and alignment of its cells. */
  columns: { label: string; style?: StyleProp<TextStyle> }[];
}

export function TableHeader({ columns }: TableHeaderProps) {
  const styles = useStyles();
  return (
    <View accessible role="heading" style={styles.header}>
      {columns.map(({ label, style }) => (
        <AppText key={label} variant="caption" color="textHint" style={style}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.inputBackground,
  },
}));
