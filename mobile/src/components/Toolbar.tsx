import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';

/** Holds the filters that stay above a screen's list. */
export function Toolbar({ children }: PropsWithChildren) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
