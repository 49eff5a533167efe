import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import { SPACING, TAB_BAR_HEIGHT } from '../theme/layout';
import { ToastCard } from './ToastCard';
import { TOAST_DURATION_MS } from './toastStore';

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useRuntime().toastStore);
  const marginBottom = insets.bottom + TAB_BAR_HEIGHT + SPACING.md;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && <ToastCard toast={toast} style={{ marginBottom }} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
