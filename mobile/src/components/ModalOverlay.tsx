import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { ModalToast } from '../toasts/ModalToast';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';

interface ModalOverlayProps extends PropsWithChildren {
  justifyContent: 'center' | 'flex-end';
  onClose: () => void;
  /** Another overlay, drawn over this one. */
  dialog?: ReactNode;
}

type DialogHandle = Pick<ModalOverlayProps, 'onClose'>;

/** Null except in a `dialog`, which gives its `onClose` to the modal through this ref. */
const DialogRefContext = createContext<Ref<DialogHandle>>(null);

/** Covers the screen and the tab bar. A tap outside the content or Android's back closes it. */
export function ModalOverlay(props: ModalOverlayProps) {
  const isInsideModal = use(DialogRefContext) !== null;
  const isInsideScreen = use(NavigationContext) !== undefined;

  // iOS cannot dismiss two stacked modals at once, so a dialog shares the modal of its sheet.
  if (isInsideModal) return <DialogLayer {...props} />;
  return isInsideScreen ? <ScreenModal {...props} /> : <NativeModal {...props} />;
}

/** A modal would cover a screen opened from it, such as Sign in, so it hides until that closes. */
function ScreenModal(props: ModalOverlayProps) {
  return useIsFocused() ? <NativeModal {...props} /> : null;
}

function NativeModal(props: ModalOverlayProps) {
  const styles = useStyles();
  const dialogRef = useRef<DialogHandle>(null);
  const closeTopLayer = () => (dialogRef.current ?? props).onClose();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeTopLayer}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        {/* The layers share one area, since an area ignores a keyboard that opened before it. */}
        <KeyboardAvoidingArea>
          <Layer {...props} />
          <DialogRefContext value={dialogRef}>{props.dialog}</DialogRefContext>
        </KeyboardAvoidingArea>
        <ModalToast />
      </View>
    </Modal>
  );
}

function DialogLayer(props: ModalOverlayProps) {
  const styles = useStyles();
  useImperativeHandle(use(DialogRefContext), () => ({ onClose: props.onClose }));

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Layer {...props} />
    </View>
  );
}

function Layer({ justifyContent, onClose, dialog, children }: ModalOverlayProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-hidden={Boolean(dialog)}
      style={{ flex: 1, justifyContent, paddingTop: insets.top + SPACING.xl }}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
}));
