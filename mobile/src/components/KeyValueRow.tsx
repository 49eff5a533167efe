import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';

interface KeyValueRowProps {
  label: string;
  value: string;
  /** `figure` for a number, `body` for words. */
  variant?: 'figure' | 'body';
  color?: ColorName;
}

export function KeyValueRow({ label, value, variant = 'figure', color }: KeyValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textHint" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} color={color} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.lg },
  label: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '65%', marginLeft: 'auto', textAlign: 'right' },
});
