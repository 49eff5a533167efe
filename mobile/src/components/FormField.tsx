import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface FormFieldProps extends PropsWithChildren {
  label: string;
  errorMessage?: string;
}

/** A control with its label above it and its error below it. */
export function FormField({ label, errorMessage, children }: FormFieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
