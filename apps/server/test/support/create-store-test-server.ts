import type { StoreId } from '@cbt/core';

import { createTestServer, TEST_ANON_ID } from './create-test-server';
import type { PurchaseVerifier } from '../../src/subscriptions/purchase-verifier';
import { createSubscriptionService } from '../../src/subscriptions/subscription-service';

export const NO_ENTITLEMENT = { active: false, plan: 'none' };

/** Starts a server that has credentials for `store` only. */
export async function createStoreTestServer(store: StoreId, verifier: PurchaseVerifier) {
  const purchaseVerifiers = { [store]: verifier };
  const testServer = await createTestServer({ purchaseVerifiers });
  const { server, database, clock, post } = testServer;

  function postPurchase(purchaseToken: string, anonId = TEST_ANON_ID) {
    return post('/v1/purchases', { store, purchaseToken }, anonId);
  }

  function postNotification(payload: object, headers = {}) {
    return server.inject({ method: 'POST', url: `/v1/notifications/${store}`, payload, headers });
  }

  /** Moves the clock to `time` and runs the server's periodic check of purchases. */
  async function refreshPurchasesAt(time: Date | string) {
    clock.setTime(time);
    const service = createSubscriptionService({
      database,
      purchaseVerifiers,
      clock,
      logger: server.log,
    });
    await service.refreshDuePurchases(new AbortController().signal);
  }

  return { ...testServer, postPurchase, postNotification, refreshPurchasesAt };
}
