import { MAX_ALERT_COUNT, type Alert, type AlertRule } from '@hongpan/core/alerts/alertSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getErrorMessageKey, hasErrorCode } from '../../api/apiError';
import { useEditAlerts } from '../../api/useAlerts';
import { useRequireSignIn } from '../../auth/useRequireSignIn';
import { useUser } from '../../auth/useUser';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorText } from '../../components/ErrorText';
import { FormSheet } from '../../components/FormSheet';
import { SymbolPickerSheet } from '../../components/SymbolPickerSheet';
import { usePushPermissionActions } from '../../push/usePushPermission';
import { useShowToast } from '../../toasts/useShowToast';
import { AlertFields } from './AlertFields';
import { alertFormSchema, convertToFormValues, createEmptyFormValues } from './alertForm';

interface AlertSheetProps {
  /** The alert to edit. Without it, the sheet creates one. */
  alert?: Alert;
  /** The symbol of a new alert. Without it, the sheet asks for one first. */
  initialSymbol?: string;
  onClose: () => void;
}

export function AlertSheet({ alert, initialSymbol = '', onClose }: AlertSheetProps) {
  const { t } = useTranslation();
  const user = useUser();
  const requireSignIn = useRequireSignIn();
  const { requestPermission } = usePushPermissionActions();
  const showToast = useShowToast();
  const { mutate: editAlerts, isPending, error } = useEditAlerts();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: alert ? convertToFormValues(alert) : createEmptyFormValues(initialSymbol),
    resolver: zodResolver(alertFormSchema),
  });
  const { value: symbol, onChange: setSymbol } = useController({ control, name: 'symbol' }).field;
  const [openDialog, setOpenDialog] = useState<'symbol' | 'delete' | null>(
    symbol ? null : 'symbol',
  );
  const closeDialog = () => setOpenDialog(null);

  function handleSaved() {
    onClose();
    showToast({ message: t('alerts.saved') });
    requestPermission();
  }

  async function saveAlert(body: AlertRule) {
    if (!(await requireSignIn())) return;
    editAlerts(alert ? { method: 'PATCH', id: alert.id, body } : { method: 'POST', body }, {
      onSuccess: handleSaved,
    });
  }

  const dialogs = {
    symbol: (
      <SymbolPickerSheet
        title={t('alerts.chooseSymbol')}
        onSelect={(instrument) => {
          setSymbol(instrument.symbol);
          closeDialog();
        }}
        onClose={symbol ? closeDialog : onClose}
      />
    ),
    delete: alert && (
      <ConfirmDialog
        title={t('alerts.deleteTitle')}
        message={t('alerts.deleteMessage')}
        confirmLabel={t('common.delete')}
        isPending={isPending}
        onConfirm={() =>
          editAlerts(
            { method: 'DELETE', id: alert.id },
            { onSuccess: onClose, onError: closeDialog },
          )
        }
        onCancel={closeDialog}
      />
    ),
  };
  const errorMessage = hasErrorCode(error, 'alert_limit')
    ? t('alerts.limitReached', { limit: MAX_ALERT_COUNT })
    : t(getErrorMessageKey(error));

  return (
    <FormSheet
      title={t(alert ? 'alerts.edit' : 'alerts.create')}
      submitLabel={user ? undefined : t('alerts.signInToSave')}
      hasUnsavedChanges={formState.isDirty}
      isSubmitting={isPending}
      dialog={openDialog && dialogs[openDialog]}
      onSubmit={() => void handleSubmit(saveAlert)()}
      onClose={onClose}
    >
      {error && <ErrorText message={errorMessage} />}
      {symbol !== '' && (
        <AlertFields
          control={control}
          symbol={symbol}
          onPressSymbol={() => setOpenDialog('symbol')}
        />
      )}
      {alert && (
        <Button
          variant="destructive"
          icon={Trash}
          label={t('alerts.delete')}
          onPress={() => setOpenDialog('delete')}
        />
      )}
    </FormSheet>
  );
}
