import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../theme/layout';
import { createStylesHook } from '../theme/useTheme';
import { AppText } from './AppText';
import { DiscardDialog } from './DiscardDialog';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Stays visible above the keyboard while the content scrolls. A form's button goes here. */
  footer?: ReactNode;
  /** A `ConfirmDialog` over the sheet. */
  dialog?: ReactNode;
  /** Makes the sheet ask before it closes. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, dialog, hasUnsavedChanges, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirming(true) : onClose;

  const discardDialog = (
    <DiscardDialog onConfirm={onClose} onCancel={() => setIsConfirming(false)} />
  );

  return (
    <ModalOverlay
      justifyContent="flex-end"
      onClose={requestClose}
      dialog={isConfirming ? discardDialog : dialog}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </View>
    </ModalOverlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.sm },
}));
