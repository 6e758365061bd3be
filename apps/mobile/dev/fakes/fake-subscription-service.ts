import type { EntitlementStatus, PlanId } from '@cbt/core';
import { addMonths } from 'date-fns/addMonths';

import { simulateRequest, type SimulatedNetwork } from './simulate-request';
import type { Clock } from '../../src/services/device';
import { createEmitter } from '../../src/services/observable';
import type {
  PurchaseResult,
  SubscriptionPlan,
  SubscriptionService,
} from '../../src/services/subscription-service';

export interface FakeSubscriptionService extends SubscriptionService, SimulatedNetwork {
  /** What the server reports for this installation. */
  entitlement: EntitlementStatus;
  /** The plan that the store account owns, which Restore finds. */
  ownedPlanId?: PlanId;
  purchaseOutcome: PurchaseResult['outcome'];
  managementPageOpenCount: number;
  approvePendingPurchase: (planId: PlanId) => void;
}

export const fakePlans: SubscriptionPlan[] = [
  { id: 'yearly', displayPrice: '$47.99', price: 47.99, currency: 'USD' },
  { id: 'monthly', displayPrice: '$7.99', price: 7.99, currency: 'USD' },
];

export function createFakeSubscriptionService(
  clock: Clock,
  delayMs: number,
): FakeSubscriptionService {
  const transactions = createEmitter();

  function activatePlan(plan: PlanId): EntitlementStatus {
    const expiresAt = addMonths(clock.now(), plan === 'yearly' ? 12 : 1).toISOString();
    service.ownedPlanId = plan;
    service.entitlement = { active: true, plan, expiresAt, willRenew: true };
    return service.entitlement;
  }

  const service: FakeSubscriptionService = {
    delayMs,
    entitlement: { active: false, plan: 'none' },
    purchaseOutcome: 'purchased',
    managementPageOpenCount: 0,
    addTransactionListener: transactions.subscribe,
    async getPlans() {
      await simulateRequest(service);
      return fakePlans;
    },
    async purchase(_anonId, planId) {
      await simulateRequest(service);
      const outcome = service.purchaseOutcome;
      return outcome === 'purchased' ? { outcome, entitlement: activatePlan(planId) } : { outcome };
    },
    async restore() {
      await simulateRequest(service);
      return service.ownedPlanId ? activatePlan(service.ownedPlanId) : service.entitlement;
    },
    async getEntitlement() {
      await simulateRequest(service);
      return service.entitlement;
    },
    openManagementPage() {
      service.managementPageOpenCount += 1;
      return Promise.resolve();
    },
    approvePendingPurchase(planId) {
      activatePlan(planId);
      transactions.emit();
    },
  };
  return service;
}
