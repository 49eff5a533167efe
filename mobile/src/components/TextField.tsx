import type { ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { SPACING } from '../theme/layout';
import { MONO_FONT } from '../theme/typography';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';
import { FormField } from './FormField';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    TextInputProps,
    Pick<UseControllerProps<Values, FieldPathByValue<Values, string>, Output>, 'control' | 'name'> {
  label: string;
  /** Shown while the field fails the form's schema. An error of type `submit` has its own text. */
  errorMessage: string;
  /** Shown under the field otherwise. */
  hint?: string;
  /** Uses the monospace font, for a number or a code. */
  isFigure?: boolean;
  /** A unit or a control at the right of the input. */
  accessory?: ReactNode;
}

/** A labelled text field of a React Hook Form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  errorMessage,
  hint,
  isFigure,
  accessory,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid, error },
  } = useController({ control, name });
  const errorText = error?.type === 'submit' ? error.message : errorMessage;

  return (
    <FormField label={label} errorMessage={invalid ? errorText : undefined}>
      <View style={styles.row}>
        <AppTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          style={[styles.input, isFigure && styles.figure, style, invalid && styles.invalidInput]}
          {...inputProps}
        />
        {accessory}
      </View>
      {!invalid && hint !== undefined && (
        <AppText variant="caption" color="textHint">
          {hint}
        </AppText>
      )}
    </FormField>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  input: { flex: 1, minWidth: 0 },
  figure: { fontFamily: MONO_FONT },
  invalidInput: { borderColor: colors.error },
}));
