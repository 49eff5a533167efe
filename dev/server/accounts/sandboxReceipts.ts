import { planIdSchema } from '@hongpan/core/billing/billingSchemas';
import { activationCodeVerifier } from '@hongpan/server/billing/activationCodes';
import type { ReceiptVerifier } from '@hongpan/server/billing/receiptVerifier';

/** Accepts the fake billing service's `sandbox:<plan id>:<purchase id>`, and activation codes. */
export const sandboxReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt, database) {
    const planId = planIdSchema.safeParse(/^sandbox:(\w+):[\w-]+$/.exec(receipt)?.[1]).data;
    if (planId) return { purchaseId: receipt, planId };
    return activationCodeVerifier.verifyReceipt(receipt, database);
  },
};
