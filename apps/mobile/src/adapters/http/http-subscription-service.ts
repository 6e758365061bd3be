import {
  entitlementStatusSchema,
  plansResponseSchema,
  type EntitlementStatus,
  type PlansResponse,
} from '@cbt/core';

import type { ApiClient } from './api-client';
import type { PurchaseStore, StoreTransaction } from './purchase-store';
import { getRequestFailure, RequestError } from '../../services/request-error';
import type { SubscriptionService } from '../../services/subscription-service';

function throwStoreFailure(): never {
  throw new RequestError('failed');
}

function isRefusal(error: unknown): boolean {
  return getRequestFailure(error) === 'purchase-refused';
}

export function createHttpSubscriptionService(
  api: ApiClient,
  store: PurchaseStore,
): SubscriptionService {
  function fetchPlans(anonId: string): Promise<PlansResponse> {
    return api.requestJson({ path: '/v1/plans', anonId }, plansResponseSchema);
  }

  function fetchEntitlement(anonId: string): Promise<EntitlementStatus> {
    return api.requestJson({ path: '/v1/entitlement', anonId }, entitlementStatusSchema);
  }

  /** Finishes `transaction` only after the server has verified it. */
  async function completeTransaction(
    anonId: string,
    transaction: StoreTransaction,
  ): Promise<EntitlementStatus> {
    const body = { store: store.id, purchaseToken: transaction.purchaseToken };
    const request = { path: '/v1/purchases', anonId, body };
    const entitlement = await api.requestJson(request, entitlementStatusSchema);
    // The purchase stands if this fails, and the next getEntitlement tries again.
    await transaction.finish().catch(() => undefined);
    return entitlement;
  }

  /** Skips a transaction that the server refuses, so that it cannot block the others. */
  async function completeTransactions(
    anonId: string,
    transactions: StoreTransaction[],
  ): Promise<void> {
    for (const transaction of transactions) {
      await completeTransaction(anonId, transaction).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
      });
    }
  }

  return {
    addTransactionListener: store.addTransactionListener,
    openManagementPage: store.openManagementPage,
    async getPlans(anonId) {
      const { plans } = await fetchPlans(anonId);
      const pricedPlans = plans.map(async ({ plan, productId }) => ({
        id: plan,
        ...(await store.fetchPrice(productId)),
      }));
      return Promise.all(pricedPlans).catch(throwStoreFailure);
    },
    async purchase(anonId, planId) {
      // Asking again also proves that the server is reachable before the store takes a payment.
      const { plans } = await fetchPlans(anonId);
      const productId = plans.find(({ plan }) => plan === planId)?.productId;
      if (!productId) throw new RequestError('failed');
      const result = await store.requestPurchase(productId).catch(throwStoreFailure);
      if (result.outcome !== 'paid') return result;
      try {
        const entitlement = await completeTransaction(anonId, result.transaction);
        return entitlement.active ? { outcome: 'purchased', entitlement } : { outcome: 'refused' };
      } catch (error) {
        return { outcome: isRefusal(error) ? 'refused' : 'unverified' };
      }
    },
    async restore(anonId) {
      const transactions = await store.restoreTransactions().catch(throwStoreFailure);
      await completeTransactions(anonId, transactions);
      return fetchEntitlement(anonId);
    },
    async getEntitlement(anonId) {
      try {
        await completeTransactions(anonId, await store.listUnfinishedTransactions());
      } catch {
        // A store outage must not hide the entitlement that the server already holds.
      }
      return fetchEntitlement(anonId);
    },
  };
}
