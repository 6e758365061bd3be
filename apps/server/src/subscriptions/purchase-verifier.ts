import type { StoreId } from '@cbt/core';

import type { Tables } from '../database/tables';

/** A subscription's current state at its store. */
export type StorePurchase = Omit<Tables['purchases'], 'store' | 'checkedAt'>;

export interface PurchaseVerifier {
  verifyPurchase(purchaseToken: string): Promise<StorePurchase>;
}

/** A store without a verifier refuses its purchases. */
export type PurchaseVerifiers = Partial<Record<StoreId, PurchaseVerifier>>;
