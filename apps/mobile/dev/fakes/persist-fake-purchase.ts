import { entitlementStatusSchema, planIdSchema, type EntitlementStatus } from '@cbt/core';
import { type } from 'arktype';

import type { KeyValueStorage } from './fake-store';
import type { FakeSubscriptionService } from './fake-subscription-service';

const PURCHASE_KEY = 'fakePurchase';

const storedPurchaseSchema = type('string.json.parse').to({
  anonId: 'string',
  entitlement: entitlementStatusSchema.merge({ plan: planIdSchema }),
});

/** Makes `service` keep a purchase across reloads, for the anonId that bought or restored it. */
export function persistFakePurchase(
  service: FakeSubscriptionService,
  storage: KeyValueStorage,
): void {
  const { purchase, restore, getEntitlement } = service;

  function savePurchase(anonId: string, entitlement: EntitlementStatus): void {
    if (entitlement.active) storage.setItem(PURCHASE_KEY, JSON.stringify({ anonId, entitlement }));
  }

  function loadPurchase(anonId: string): void {
    const stored = storedPurchaseSchema(storage.getItem(PURCHASE_KEY));
    if (stored instanceof type.errors) return;
    service.ownedPlanId = stored.entitlement.plan;
    service.entitlement =
      stored.anonId === anonId ? stored.entitlement : { active: false, plan: 'none' };
  }

  service.purchase = async (anonId, planId) => {
    const result = await purchase(anonId, planId);
    if (result.outcome === 'purchased') savePurchase(anonId, result.entitlement);
    return result;
  };
  service.restore = async (anonId) => {
    loadPurchase(anonId);
    const entitlement = await restore(anonId);
    savePurchase(anonId, entitlement);
    return entitlement;
  };
  service.getEntitlement = (anonId) => {
    loadPurchase(anonId);
    return getEntitlement(anonId);
  };
}
