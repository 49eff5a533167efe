import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { TextButton } from '../components/TextButton';
import { useRuntime } from '../runtime/RuntimeContext';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import type { Toast } from './toastStore';

export function ToastCard({ toast, style }: { toast: Toast; style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const { toastStore } = useRuntime();

  function runAction() {
    toastStore.getState().dismissToast();
    toast.action?.onPress();
  }

  return (
    <View testID="toast" role="alert" style={[styles.toast, style]}>
      <AppText style={styles.message}>{toast.message}</AppText>
      {toast.action && <TextButton label={toast.action.label} onPress={runAction} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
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
