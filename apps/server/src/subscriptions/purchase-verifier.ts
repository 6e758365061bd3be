import type { PlanId, StoreId } from '@cbt/core';

export const storeIds: StoreId[] = ['apple', 'google'];

export type StoreEnvironment = 'production' | 'sandbox';

export interface PurchaseReference {
  /** Apple's original transaction id or Google's purchase token. Renewals keep it. */
  storePurchaseId: string;
  environment: StoreEnvironment;
}

/** A subscription's current state at its store. */
export interface StorePurchase extends PurchaseReference {
  plan: PlanId;
  /** Null when the store grants no access: pending, on hold, expired or refunded. */
  entitledUntil: Date | null;
  willRenew: boolean;
  /** The `storePurchaseId` of the purchase that this one supersedes. */
  replacedStorePurchaseId: string | null;
  /** Present while the store would refund the purchase unless it is acknowledged. */
  acknowledge?: () => Promise<void>;
}

export interface NotificationRequest {
  body: unknown;
  authorization: string | undefined;
}

export interface StoreNotification {
  notificationId: string;
  /** Absent when the notification concerns no subscription, as in a store's test message. */
  purchase?: PurchaseReference;
}

/** Each method throws an ApiError to refuse its input. Any other error is a store failure. */
export interface PurchaseVerifier {
  /** Checks the proof of purchase that a phone sent, and fetches the purchase's current state. */
  verifyPurchase(purchaseToken: string): Promise<StorePurchase>;
  fetchPurchase(reference: PurchaseReference): Promise<StorePurchase>;
  verifyNotification(request: NotificationRequest): Promise<StoreNotification>;
}

/** A store without a verifier refuses its purchases. */
export type PurchaseVerifiers = Partial<Record<StoreId, PurchaseVerifier>>;
