import type { PlanId, PlansResponse } from '@cbt/core';

/** The subscription products, which have the same ids in both stores. */
export const plans: PlansResponse['plans'] = [
  { plan: 'monthly', productId: 'premium_monthly' },
  { plan: 'yearly', productId: 'premium_yearly' },
];

export function findPlanId(productId: string | null | undefined): PlanId | undefined {
  return plans.find((candidate) => candidate.productId === productId)?.plan;
}
