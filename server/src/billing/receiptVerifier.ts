import type { PlanId } from '@hongpan/core/billing/billingSchemas';
import type { Queryable } from '../database/pool';

export interface VerifiedReceipt {
  /** Identifies the purchase. It is the same however often, and in whichever form, it is sent. */
  purchaseId: string;
  planId: PlanId;
}

export interface ReceiptVerifier {
  /** Returns null unless `receipt` proves a purchase. */
  verifyReceipt(receipt: string, database: Queryable): Promise<VerifiedReceipt | null>;
}
