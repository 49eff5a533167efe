import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { AppTextInput } from './AppTextInput';

interface TextFieldProps<Values extends FieldValues, Output>
  extends
    TextInputProps,
    Pick<UseControllerProps<Values, FieldPathByValue<Values, string>, Output>, 'control' | 'name'> {
  label: string;
  /** Shown under the field while it fails the form's schema. */
  errorMessage: string;
  /** Shown under the field otherwise. */
  hint?: string;
}

/** A labelled text field of a React Hook Form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  errorMessage,
  hint,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control, name });

  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppTextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        style={[style, invalid && styles.invalidInput]}
        {...inputProps}
      />
      {invalid && (
        <AppText role="alert" variant="caption" color="error">
          {errorMessage}
        </AppText>
      )}
      {!invalid && hint !== undefined && (
        <AppText variant="caption" color="textHint">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.xs },
  invalidInput: { borderColor: colors.error },
}));
