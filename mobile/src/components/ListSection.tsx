import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';

/** Gives the header or the footer of a list the gutters and gaps of a `ScreenScrollView`. */
export function ListSection({ children }: PropsWithChildren) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, padding: SPACING.lg },
});
