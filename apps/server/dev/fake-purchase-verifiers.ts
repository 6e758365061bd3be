import { planIdSchema } from '@cbt/core';
import { addMonths } from 'date-fns/addMonths';

import { systemClock, type Clock } from '../src/clock';
import { ApiError } from '../src/http/api-error';
import type {
  PurchaseVerifier,
  PurchaseVerifiers,
  StorePurchase,
} from '../src/subscriptions/purchase-verifier';

export const FAKE_TOKEN_FORMAT = 'fake:<monthly|yearly>:<id>';

const planMonthCounts = { monthly: 1, yearly: 12 };

/** Stands in for both stores. A token in FAKE_TOKEN_FORMAT is a subscription that always renews. */
export function createFakePurchaseVerifiers(clock: Clock = systemClock): PurchaseVerifiers {
  function verifyPurchase(purchaseToken: string): Promise<StorePurchase> {
    const plan = /^fake:(\w+):.+$/.exec(purchaseToken)?.[1];
    if (!planIdSchema.allows(plan)) {
      const message = `purchaseToken must be ${FAKE_TOKEN_FORMAT}`;
      return Promise.reject(new ApiError('purchase_refused', message));
    }
    return Promise.resolve({
      storePurchaseId: purchaseToken,
      environment: 'sandbox',
      plan,
      entitledUntil: addMonths(clock.now(), planMonthCounts[plan]),
      willRenew: true,
      replacedStorePurchaseId: null,
    });
  }

  const verifier: PurchaseVerifier = {
    verifyPurchase,
    fetchPurchase: ({ storePurchaseId }) => verifyPurchase(storePurchaseId),
    verifyNotification: () =>
      Promise.reject(new ApiError('unauthorised', 'the fake store sends no notifications')),
  };
  return { apple: verifier, google: verifier };
}
