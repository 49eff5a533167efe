import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { MAX_FONT_SCALE } from '../theme/typography';
import { createStylesHook, useTheme } from '../theme/useTheme';

export function AppTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textHint}
      selectionColor={colors.selection}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
    color: colors.textPrimary,
    fontSize: 16,
  },
}));
