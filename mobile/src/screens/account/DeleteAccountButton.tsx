import type { User } from '@hongpan/core/auth/authSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../auth/accountRequests';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useShowErrorToast } from '../../toasts/useShowErrorToast';
import { useShowToast } from '../../toasts/useShowToast';

export function DeleteAccountButton({ user }: { user: User }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(runtime, user.id),
    onSuccess: () => showToast({ message: t('account.deleted') }),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <Button
        variant="destructive"
        label={t('account.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage', { email: user.email })}
          confirmLabel={t('common.delete')}
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
