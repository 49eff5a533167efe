import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/layout';
import { createStylesHook, useTheme } from '../theme/useTheme';
import { AppText } from './AppText';

/** A small outlined label. It is neutral unless `color` marks a state. */
export function Tag({ label, color }: { label: string; color?: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, color && { borderColor: colors[color] }]}>
      <AppText variant="caption" color={color ?? 'textSecondary'} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tag: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS.tag,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
