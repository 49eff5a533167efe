import { userSchema } from '@hongpan/core/auth/authSchemas';
import { planListSchema } from '@hongpan/core/billing/billingSchemas';
import type { ApiClient } from '../api/apiClient';
import type { BillingService } from './billingService';

/** The app takes no payment: a plan is paid to the operator, who issues an activation code. */
export function createBillingService(apiClient: ApiClient): BillingService {
  const fetchUser = () => apiClient.sendRequest({ path: '/me', replySchema: userSchema });

  return {
    async getPlans() {
      const { items } = await apiClient.sendRequest({
        path: '/billing/plans',
        replySchema: planListSchema,
      });
      return items;
    },
    async startTrial() {
      await apiClient.sendRequest({
        method: 'POST',
        path: '/billing/trial',
        replySchema: userSchema,
      });
    },
    purchase: () => Promise.resolve('activation_code_required'),
    async redeemReceipt(receipt) {
      await apiClient.sendRequest({
        method: 'POST',
        path: '/billing/receipts',
        body: { receipt },
        replySchema: userSchema,
      });
    },
    // A redeemed code is stored with the account, so the server already has every purchase.
    restore: fetchUser,
    getEntitlement: fetchUser,
  };
}
