import type { EntitlementStatus, PlanId } from '@cbt/core';

import type { Unsubscribe } from './observable';

export interface SubscriptionPlan {
  id: PlanId;
  /** The store's localised price, such as "£39.99". */
  displayPrice: string;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: EntitlementStatus }
  // `unverified`: the store took the payment, but the server could not confirm it yet.
  | { outcome: 'cancelled' | 'pending' | 'refused' | 'unverified' };

export interface SubscriptionService {
  getPlans: (anonId: string) => Promise<SubscriptionPlan[]>;
  purchase: (anonId: string, planId: PlanId) => Promise<PurchaseResult>;
  restore: (anonId: string) => Promise<EntitlementStatus>;
  /** First completes any transaction that a crash or an outage left unfinished. */
  getEntitlement: (anonId: string) => Promise<EntitlementStatus>;
  /** Reports a transaction that arrives outside `purchase`, such as an approved Ask to Buy. */
  addTransactionListener: (listener: () => void) => Unsubscribe;
  openManagementPage: () => Promise<void>;
}
