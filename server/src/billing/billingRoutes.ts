import { userSchema } from '@hongpan/core/auth/authSchemas';
import { planListSchema, receiptSubmissionSchema } from '@hongpan/core/billing/billingSchemas';
import { PLANS } from '@hongpan/core/billing/plans';
import { getSession } from '../auth/guards';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { redeemReceipt, startTrial } from './entitlements';
import type { ReceiptVerifier } from './receiptVerifier';

export function registerBillingRoutes(
  context: ServerContext,
  receiptVerifier: ReceiptVerifier,
  purchaseUrl?: string,
): void {
  const { http, pool, guards } = context;

  http.get('/billing/plans', { schema: { response: { 200: planListSchema } } }, () => ({
    items: Object.values(PLANS).map((plan) => ({ ...plan, purchase_url: purchaseUrl })),
  }));

  http.post(
    '/billing/trial',
    { onRequest: guards.requireUser, schema: { response: { 200: userSchema } } },
    (request) => startTrial(context, getSession(request).user.id),
  );

  http.post(
    '/billing/receipts',
    {
      onRequest: guards.requireUser,
      schema: { body: receiptSubmissionSchema, response: { 200: userSchema } },
    },
    async (request) => {
      const receipt = await receiptVerifier.verifyReceipt(request.body.receipt, pool);
      if (!receipt) throw new HttpError(400, 'invalid_receipt', 'receipt could not be verified.');

      return redeemReceipt(context, getSession(request).user.id, receipt);
    },
  );
}
