import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '../components/AppText';
import { TextButton } from '../components/TextButton';
import { useRuntime } from '../runtime/RuntimeContext';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { TOAST_DURATION_MS } from './toastStore';

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, dismissToast } = useStore(useRuntime().toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  function runAction() {
    dismissToast();
    toast?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && (
        <View
          testID="toast"
          role="alert"
          style={[styles.toast, { marginBottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.md }]}
        >
          <AppText style={styles.message}>{toast.message}</AppText>
          {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inputBackground,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
