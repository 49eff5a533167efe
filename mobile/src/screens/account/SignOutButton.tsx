import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '../../auth/accountRequests';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useWatchlistStore } from '../../watchlists/useWatchlists';

export function SignOutButton() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const unsentCount = useWatchlistStore((state) => state.unsentCount);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={
            unsentCount > 0
              ? t('account.signOutUnsent', { count: unsentCount })
              : t('account.signOutMessage')
          }
          confirmLabel={t('account.signOut')}
          onConfirm={() => void signOut(runtime)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
