import { purchaseRequestSchema, type EntitlementStatus, type PlansResponse } from '@cbt/core';
import type { FastifyInstance } from 'fastify';

import { plans } from './plans';
import { toEntitlementStatus } from './purchase-rules';
import { storeIds } from './purchase-verifier';
import type { SubscriptionService } from './subscription-service';
import { parseBody } from '../http/parse-body';

export function registerSubscriptionRoutes(
  scope: FastifyInstance,
  subscriptionService: SubscriptionService,
): void {
  async function getEntitlement(anonId: string): Promise<EntitlementStatus> {
    return toEntitlementStatus(await subscriptionService.findActivePurchase(anonId));
  }

  scope.get('/v1/plans', (): PlansResponse => ({ plans }));

  scope.get('/v1/entitlement', ({ anonId }) => getEntitlement(anonId));

  scope.post('/v1/purchases', async ({ anonId, body }) => {
    await subscriptionService.linkPurchase(anonId, parseBody(purchaseRequestSchema, body));
    return getEntitlement(anonId);
  });
}

/** The stores call these routes. Each verifier authenticates its own store. */
export function registerNotificationRoutes(
  scope: FastifyInstance,
  subscriptionService: SubscriptionService,
): void {
  for (const store of storeIds) {
    scope.post(`/v1/notifications/${store}`, async ({ body, headers: { authorization } }) => {
      await subscriptionService.processNotification(store, { body, authorization });
      return {};
    });
  }
}
