import type { User } from '@hongpan/core/auth/authSchemas';
import type { Plan, PlanId } from '@hongpan/core/billing/billingSchemas';

type PurchaseOutcome = 'purchased' | 'cancelled' | 'failed' | 'activation_code_required';

/** Only the server grants VIP. After a purchase, `getEntitlement` returns what it granted. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  startTrial(): Promise<void>;
  purchase(planId: PlanId): Promise<PurchaseOutcome>;
  /** Submits a proof of purchase, such as an activation code. */
  redeemReceipt(receipt: string): Promise<void>;
  /** Submits any purchase that the server has not recorded, and returns the entitlement. */
  restore(): Promise<User>;
  getEntitlement(): Promise<User>;
}
