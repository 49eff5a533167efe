import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { ModalOverlay } from './ModalOverlay';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isPending?: boolean;
}

/** Asks before a destructive action. It is open for as long as it is rendered. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  isPending,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ModalOverlay justifyContent="center" onClose={onCancel}>
      <Card style={styles.dialog}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            variant="destructive"
            label={confirmLabel}
            onPress={onConfirm}
            isPending={isPending}
            style={styles.button}
          />
        </View>
      </Card>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: SPACING.xl },
  buttons: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flex: 1 },
});
