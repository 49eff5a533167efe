import type { Plan, PlanId } from './billingSchemas';

export const TRIAL_DAYS = 14;

const COMMON_TERMS = { currency: 'TWD', trial_days: TRIAL_DAYS };

export const PLANS: Record<PlanId, Plan> = {
  monthly: { id: 'monthly', price: 199, duration_months: 1, ...COMMON_TERMS },
  yearly: { id: 'yearly', price: 1_990, duration_months: 12, ...COMMON_TERMS },
};
