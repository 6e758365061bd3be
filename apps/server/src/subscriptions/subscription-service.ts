import type { PurchaseRequest, StoreId } from '@cbt/core';
import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import { awaitStoreResponse } from './await-store-response';
import { isNotificationProcessed, saveProcessedNotification } from './notification-queries';
import {
  claimDuePurchase,
  listLinkedPurchases,
  savePurchase,
  type Purchase,
} from './purchase-queries';
import { getNextCheckTime, getRetryTime, isPurchaseActive } from './purchase-rules';
import type {
  NotificationRequest,
  PurchaseReference,
  PurchaseVerifier,
  PurchaseVerifiers,
  StorePurchase,
} from './purchase-verifier';
import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';

export interface SubscriptionService {
  /** Reads the database only, so it never waits for a store. */
  findActivePurchase(anonId: string): Promise<Purchase | undefined>;
  /** Verifies a new or restored purchase and links it to `anonId`. */
  linkPurchase(anonId: string, request: PurchaseRequest): Promise<void>;
  processNotification(store: StoreId, request: NotificationRequest): Promise<void>;
  /** Makes up for lost notifications and failed acknowledgements. */
  refreshDuePurchases(signal: AbortSignal): Promise<void>;
}

interface SubscriptionServiceOptions {
  database: Database;
  purchaseVerifiers: PurchaseVerifiers;
  clock: Clock;
  logger: FastifyBaseLogger;
}

export function createSubscriptionService(
  options: SubscriptionServiceOptions,
): SubscriptionService {
  const { database, purchaseVerifiers, clock, logger } = options;

  function getVerifier(store: StoreId): PurchaseVerifier {
    const verifier = purchaseVerifiers[store];
    if (!verifier) throw new ApiError('purchase_refused', `store "${store}" has no credentials`);
    return verifier;
  }

  async function syncPurchase(
    store: StoreId,
    fetchState: (verifier: PurchaseVerifier) => Promise<StorePurchase>,
    anonId?: string,
  ): Promise<void> {
    const checkedAt = clock.now();
    const purchase = await awaitStoreResponse(fetchState(getVerifier(store)));
    const nextCheckAt = getNextCheckTime(purchase, checkedAt);
    const { acknowledge, ...state } = purchase;
    await savePurchase(database, { ...state, store, checkedAt, nextCheckAt }, anonId);
    if (!acknowledge) return;
    try {
      await awaitStoreResponse(acknowledge());
    } catch (error) {
      // The user has paid, so the request succeeds. The check at nextCheckAt retries.
      logger.error({ err: error, store }, 'purchase acknowledgement failed');
    }
  }

  async function refreshPurchase(store: StoreId, reference: PurchaseReference): Promise<void> {
    try {
      await syncPurchase(store, (verifier) => verifier.fetchPurchase(reference));
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'purchase_refused')) throw error;
      // A misconfigured server refuses every purchase, so the stored state is left to expire.
      logger.warn({ err: error, store }, 'purchase refresh refused');
    }
  }

  return {
    async findActivePurchase(anonId) {
      const purchases = await listLinkedPurchases(database, anonId);
      return purchases.find((purchase) => isPurchaseActive(purchase, clock.now()));
    },

    linkPurchase: (anonId, { store, purchaseToken }) =>
      syncPurchase(store, (verifier) => verifier.verifyPurchase(purchaseToken), anonId),

    async processNotification(store, request) {
      const { notificationId, purchase } = await awaitStoreResponse(
        getVerifier(store).verifyNotification(request),
      );
      if (!purchase || (await isNotificationProcessed(database, { store, notificationId }))) return;
      // Notifications can arrive out of order, so the state is fetched and never read from them.
      await refreshPurchase(store, purchase);
      await saveProcessedNotification(database, {
        store,
        notificationId,
        processedAt: clock.now(),
      });
    },

    async refreshDuePurchases(signal) {
      while (!signal.aborted) {
        const now = clock.now();
        const purchase = await claimDuePurchase(database, { now, retryAt: getRetryTime(now) });
        if (!purchase) return;
        try {
          await refreshPurchase(purchase.store, purchase);
        } catch (error) {
          logger.error({ err: error, store: purchase.store }, 'purchase refresh failed');
        }
      }
    },
  };
}
