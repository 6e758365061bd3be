import type { androidpublisher_v3 } from '@googleapis/androidpublisher';

import { ApiError } from '../../http/api-error';
import { findPlanId } from '../plans';
import type { StorePurchase } from '../purchase-verifier';

export type GoogleSubscription = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

// A cancelled subscription runs to the end of its paid period.
const entitledStates = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const neverPaidStates = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

/** A deferred plan change lists both plans. The one that has not started has no `expiryTime`. */
export function findCurrentLineItem(subscription: GoogleSubscription): LineItem | undefined {
  return subscription.lineItems?.toSorted((a, b) => getExpiryMs(b) - getExpiryMs(a))[0];
}

export function toStorePurchase(token: string, subscription: GoogleSubscription): StorePurchase {
  const lineItem = findCurrentLineItem(subscription);
  const plan = findPlanId(lineItem?.productId);
  if (!lineItem || !plan) {
    throw new ApiError('purchase_refused', 'the product is not one of the plans');
  }
  const state = subscription.subscriptionState ?? '';
  const isEntitled = entitledStates.includes(state);
  const previousToken =
    subscription.linkedPurchaseToken ?? subscription.outOfAppPurchaseContext?.expiredPurchaseToken;
  return {
    storePurchaseId: token,
    environment: subscription.testPurchase ? 'sandbox' : 'production',
    plan,
    entitledUntil: isEntitled && lineItem.expiryTime ? new Date(lineItem.expiryTime) : null,
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled === true,
    // The previous subscription continues until the plan change is paid for.
    replacedStorePurchaseId:
      previousToken && !neverPaidStates.includes(state) ? previousToken : null,
  };
}

function getExpiryMs({ expiryTime }: LineItem): number {
  return expiryTime ? Date.parse(expiryTime) : 0;
}
