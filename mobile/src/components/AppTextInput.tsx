import { getLocales } from 'expo-localization';
import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { applyOpacity } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/layout';
import { MAX_FONT_SCALE } from '../theme/typography';
import { createStylesHook, useTheme } from '../theme/useTheme';

// In a region that writes a decimal comma, the decimal pad of iOS has no point.
const DECIMAL_KEYBOARD_PROPS: TextInputProps =
  Platform.OS === 'ios' && getLocales()[0].decimalSeparator === ','
    ? { inputMode: undefined, keyboardType: 'numbers-and-punctuation' }
    : {};

// iOS makes the highlight translucent itself. Android draws the color as given, behind the text.
const SELECTION_OPACITY = Platform.OS === 'android' ? 0.35 : 1;

export function AppTextInput({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textHint}
      selectionColor={applyOpacity(colors.selection, SELECTION_OPACITY)}
      cursorColor={colors.selection}
      selectionHandleColor={colors.selection}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
      {...(props.inputMode === 'decimal' && DECIMAL_KEYBOARD_PROPS)}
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
