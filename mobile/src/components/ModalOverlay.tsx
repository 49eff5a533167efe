import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';

interface ModalOverlayProps extends PropsWithChildren {
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
}

/** Covers the screen and the tab bar. A tap outside the content or Android's back closes it. */
export function ModalOverlay({ justifyContent, onClose, children }: ModalOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { justifyContent, paddingTop: insets.top + SPACING.xl }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
}));
