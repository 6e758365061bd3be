import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';

import { ApiError } from '../../http/api-error';
import { findPlanId } from '../plans';
import type { StoreEnvironment, StorePurchase } from '../purchase-verifier';

interface AppleSubscription {
  environment: StoreEnvironment;
  status: Status | undefined;
  transaction: JWSTransactionDecodedPayload;
  renewal: JWSRenewalInfoDecodedPayload;
}

export function parseTransaction(
  transaction: JWSTransactionDecodedPayload,
): Pick<StorePurchase, 'storePurchaseId' | 'plan'> {
  const plan = findPlanId(transaction.productId);
  if (!plan || !transaction.originalTransactionId) {
    throw new ApiError('purchase_refused', 'the product is not one of the plans');
  }
  return { storePurchaseId: transaction.originalTransactionId, plan };
}

export function toStorePurchase(subscription: AppleSubscription): StorePurchase {
  const entitledUntilMs = getEntitledUntilMs(subscription);
  return {
    ...parseTransaction(subscription.transaction),
    environment: subscription.environment,
    entitledUntil: entitledUntilMs === undefined ? null : new Date(entitledUntilMs),
    willRenew: subscription.renewal.autoRenewStatus === AutoRenewStatus.ON,
    // A plan change within a subscription group keeps the original transaction id.
    replacedStorePurchaseId: null,
  };
}

function getEntitledUntilMs(subscription: AppleSubscription): number | undefined {
  const { status, transaction, renewal } = subscription;
  if (transaction.revocationDate !== undefined) return undefined;
  if (status === Status.ACTIVE) return transaction.expiresDate;
  if (status === Status.BILLING_GRACE_PERIOD) return renewal.gracePeriodExpiresDate;
  return undefined;
}
