import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getAccountErrorKey } from '../auth/accountErrors';
import { updateSessionUser } from '../auth/sessionStore';
import { useRequireSignIn } from '../auth/useRequireSignIn';
import { useRuntime } from '../runtime/RuntimeContext';
import { useShowToast } from '../toasts/useShowToast';
import { describeSubscription } from './describeSubscription';

/** Restores purchases, after signing a guest in, and shows the result. */
export function useRestorePurchases(onRestored?: () => void) {
  const { t } = useTranslation();
  const { billingService, sessionStore } = useRuntime();
  const requireSignIn = useRequireSignIn();
  const showToast = useShowToast();

  const restoration = useMutation({
    async mutationFn() {
      if (!(await requireSignIn())) return;
      const user = await billingService.restore();
      updateSessionUser(sessionStore, user);

      if (user.tier === 'vip') {
        showToast({ message: t('paywall.restored', { status: describeSubscription(user, t) }) });
        onRestored?.();
      } else {
        showToast({ message: t('paywall.nothingToRestore') });
      }
    },
    onError: (error) => showToast({ message: t(getAccountErrorKey(error)) }),
  });

  return { restorePurchases: () => restoration.mutate(), isRestoring: restoration.isPending };
}
