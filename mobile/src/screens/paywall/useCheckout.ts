import type { PlanId } from '@hongpan/core/billing/billingSchemas';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAccountErrorKey } from '../../auth/accountErrors';
import { updateSessionUser } from '../../auth/sessionStore';
import { useRequireSignIn } from '../../auth/useRequireSignIn';
import { describeSubscription } from '../../billing/describeSubscription';
import { useStackNavigation } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useShowToast } from '../../toasts/useShowToast';

type CheckoutAction = 'trial' | 'purchase' | 'code';

export type Checkout = ReturnType<typeof useCheckout>;

/** Runs the Paywall's actions. Each signs a guest in first, and closes the Paywall on success. */
export function useCheckout() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { billingService, sessionStore } = useRuntime();
  const requireSignIn = useRequireSignIn();
  const showToast = useShowToast();
  const [planId, selectPlan] = useState<PlanId>('yearly');
  const [isCodeSheetOpen, setIsCodeSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closePaywall() {
    // The user may have left while a request was in progress.
    if (navigation.isFocused()) navigation.goBack();
  }

  async function finishUpgrade() {
    const user = await billingService.getEntitlement();
    updateSessionUser(sessionStore, user);
    showToast({ message: describeSubscription(user, t) });
    closePaywall();
  }

  async function purchasePlan() {
    const outcome = await billingService.purchase(planId);
    if (outcome === 'purchased') await finishUpgrade();
    if (outcome === 'activation_code_required') setIsCodeSheetOpen(true);
    if (outcome === 'cancelled') showToast({ message: t('paywall.purchaseCancelled') });
    if (outcome === 'failed') setErrorMessage(t('paywall.purchaseFailed'));
  }

  async function runAction(action: CheckoutAction) {
    setErrorMessage(null);
    const wasGuest = sessionStore.getState().user === null;
    const user = await requireSignIn();
    if (!user) return;
    // The guest turned out to be a subscriber, who must not pay twice.
    if (wasGuest && user.tier === 'vip') return finishUpgrade();

    if (action === 'code') return setIsCodeSheetOpen(true);
    if (action === 'purchase') return purchasePlan();
    await billingService.startTrial();
    await finishUpgrade();
  }

  const mutation = useMutation({
    mutationFn: runAction,
    onError: (error) => setErrorMessage(t(getAccountErrorKey(error))),
  });

  return {
    planId,
    selectPlan,
    errorMessage,
    pendingAction: mutation.isPending ? mutation.variables : null,
    startAction: (action: CheckoutAction) => mutation.mutate(action),
    isCodeSheetOpen,
    closeCodeSheet: () => setIsCodeSheetOpen(false),
    redeemCode: (code: string) => billingService.redeemReceipt(code).then(finishUpgrade),
    closePaywall,
  };
}
