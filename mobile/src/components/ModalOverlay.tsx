import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';

interface ModalOverlayProps extends PropsWithChildren {
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  /** Another overlay, drawn over this one. */
  dialog?: ReactNode;
}

// iOS cannot dismiss two stacked modals at once, so a dialog shares the modal of its sheet.
const IsInsideModalContext = createContext(false);

/** Covers the screen and the tab bar. A tap outside the content or Android's back closes it. */
export function ModalOverlay({ justifyContent, onClose, dialog, children }: ModalOverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideModal = use(IsInsideModalContext);
  const isInsideScreen = use(NavigationContext) !== undefined;

  const overlay = (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={Boolean(dialog)}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { justifyContent, paddingTop: insets.top + SPACING.xl },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </KeyboardAvoidingView>
  );
  if (isInsideModal) return overlay;

  const modal = (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {overlay}
      <IsInsideModalContext value>{dialog}</IsInsideModalContext>
    </Modal>
  );
  return isInsideScreen ? <FocusedContent>{modal}</FocusedContent> : modal;
}

/** A modal would cover a screen opened from it, such as Sign in, so it hides until that closes. */
function FocusedContent({ children }: PropsWithChildren) {
  return useIsFocused() ? children : null;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
}));
