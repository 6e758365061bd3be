import { generateId } from '@cbt/core';

import { fakePlans } from './fake-subscription-service';
import type {
  PurchaseStore,
  StorePurchaseResult,
  StoreTransaction,
} from '../../src/adapters/http/purchase-store';
import type { SubscriptionPlan } from '../../src/services/subscription-service';

export type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem'>;

interface FakeStore extends PurchaseStore {
  purchaseOutcome: StorePurchaseResult['outcome'];
}

const OWNED_TOKEN_KEY = 'fakeStore.ownedToken';
const FINISHED_TOKEN_KEY = 'fakeStore.finishedToken';

function getPlan(productId: string): SubscriptionPlan {
  const plan = fakePlans.find(({ id }) => productId.endsWith(id));
  if (!plan) throw new Error(`productId must end in a plan id, received "${productId}"`);
  return plan;
}

/** Sells the tokens that the dev server accepts, and keeps the latest one in `storage`. */
export function createFakeStore(storage: KeyValueStorage): FakeStore {
  function createTransaction(purchaseToken: string): StoreTransaction {
    return {
      purchaseToken,
      finish: () => Promise.resolve(storage.setItem(FINISHED_TOKEN_KEY, purchaseToken)),
    };
  }

  function listTransactions(): StoreTransaction[] {
    const ownedToken = storage.getItem(OWNED_TOKEN_KEY);
    return ownedToken ? [createTransaction(ownedToken)] : [];
  }

  function isUnfinished({ purchaseToken }: StoreTransaction): boolean {
    return purchaseToken !== storage.getItem(FINISHED_TOKEN_KEY);
  }

  const store: FakeStore = {
    id: 'apple',
    purchaseOutcome: 'paid',
    fetchPrice(productId) {
      const { id, ...price } = getPlan(productId);
      return Promise.resolve(price);
    },
    requestPurchase(productId) {
      const outcome = store.purchaseOutcome;
      if (outcome !== 'paid') return Promise.resolve({ outcome });
      const purchaseToken = `fake:${getPlan(productId).id}:${generateId()}`;
      storage.setItem(OWNED_TOKEN_KEY, purchaseToken);
      return Promise.resolve({ outcome, transaction: createTransaction(purchaseToken) });
    },
    restoreTransactions: () => Promise.resolve(listTransactions()),
    listUnfinishedTransactions: () => Promise.resolve(listTransactions().filter(isUnfinished)),
    addTransactionListener: () => () => undefined,
    openManagementPage: () => Promise.resolve(),
  };
  return store;
}
