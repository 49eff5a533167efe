import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/** Fills the window down to the keyboard. Absolutely positioned children end there too. */
export function KeyboardAvoidingArea({
  isEnabled = true,
  children,
}: PropsWithChildren<{ isEnabled?: boolean }>) {
  return (
    <KeyboardAvoidingView behavior="padding" enabled={isEnabled} style={styles.area}>
      <View style={styles.area}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
