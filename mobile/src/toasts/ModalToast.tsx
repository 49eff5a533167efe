import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { SPACING } from '../theme/layout';
import { ToastCard } from './ToastCard';

/** A modal covers `ToastHost`, so it repeats each toast that is shown while it is open. */
export function ModalToast() {
  const insets = useSafeAreaInsets();
  const { toast } = useStore(useRuntime().toastStore);
  const [initialToast] = useState(toast);
  if (!toast || toast === initialToast) return null;

  return <ToastCard toast={toast} style={[styles.toast, { top: insets.top + SPACING.xs }]} />;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: 0, right: 0 },
});
