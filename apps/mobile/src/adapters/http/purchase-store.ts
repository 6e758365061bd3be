import type { StoreId } from '@cbt/core';

import type { SubscriptionPlan, SubscriptionService } from '../../services/subscription-service';

export type StorePrice = Omit<SubscriptionPlan, 'id'>;

/** A purchase that is paid for. A pending purchase is never a `StoreTransaction`. */
export interface StoreTransaction {
  purchaseToken: string;
  finish: () => Promise<void>;
}

export type StorePurchaseResult =
  | { outcome: 'paid'; transaction: StoreTransaction }
  | { outcome: 'cancelled' | 'pending' | 'refused' };

/** The App Store or Google Play. No member receives the anonId. */
export interface PurchaseStore extends Pick<
  SubscriptionService,
  'addTransactionListener' | 'openManagementPage'
> {
  id: StoreId;
  fetchPrice: (productId: string) => Promise<StorePrice>;
  requestPurchase: (productId: string) => Promise<StorePurchaseResult>;
  /** Lists the store account's current subscriptions. It may ask the user to sign in. */
  restoreTransactions: () => Promise<StoreTransaction[]>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
}
