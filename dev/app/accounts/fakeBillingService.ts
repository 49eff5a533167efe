import type { ApiClient } from '@hongpan/mobile/src/api/apiClient';
import type { BillingService } from '@hongpan/mobile/src/billing/billingService';
import { createBillingService } from '@hongpan/mobile/src/billing/createBillingService';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const SANDBOX_OUTCOMES = ['purchased', 'cancelled', 'failed'] as const;

export type BillingSandbox = StoreApi<{ outcome: (typeof SANDBOX_OUTCOMES)[number] }>;

/** Holds the outcome of the next purchases, which the dev menu or a test sets. */
export function createBillingSandbox(): BillingSandbox {
  return createStore(() => ({ outcome: 'purchased' }));
}

/** Stands in for a store: a purchase yields a sandbox receipt, which only the dev server accepts. */
export function createFakeBillingService(
  apiClient: ApiClient,
  sandbox: BillingSandbox,
): BillingService {
  const billingService = createBillingService(apiClient);
  return {
    ...billingService,
    async purchase(planId) {
      const { outcome } = sandbox.getState();
      if (outcome === 'purchased')
        await billingService.redeemReceipt(`sandbox:${planId}:${randomUUID()}`);
      return outcome;
    },
  };
}
