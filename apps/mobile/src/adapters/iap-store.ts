import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';

import type {
  PurchaseStore,
  StorePrice,
  StorePurchaseResult,
  StoreTransaction,
} from './http/purchase-store';
import { getErrorOutcome, showPurchaseSheet } from './iap-purchase-sheet';

const managementUrls = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

interface Offer extends StorePrice {
  /** Google Play only. */
  offerToken?: string;
}

async function fetchOffer(productId: string): Promise<Offer> {
  const [product] = (await fetchProducts({ skus: [productId], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error(`The store has no subscription "${productId}"`);
  const { currency } = product;
  if (product.platform === 'ios') {
    if (!product.price) throw new Error(`Subscription "${productId}" has no price`);
    return { currency, displayPrice: product.displayPrice, price: product.price };
  }
  // The first offer may be a trial. The base plan is the offer that has a single pricing phase.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) throw new Error(`Subscription "${productId}" has no base plan`);
  const { displayPrice, price, offerTokenAndroid } = basePlan;
  return { currency, displayPrice, price, offerToken: offerTokenAndroid };
}

function isAcknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

/** Each operation calls `initConnection`, because Google Play can drop the connection at any time. */
export function createIapStore(): PurchaseStore {
  const id = Platform.OS === 'ios' ? 'apple' : 'google';
  const finishedTokens = new Set<string>();
  let isSheetOpen = false;

  function listPaidTransactions(purchases: Purchase[]): StoreTransaction[] {
    return purchases.flatMap((purchase) => {
      const { purchaseState, purchaseToken } = purchase;
      if (purchaseState !== 'purchased' || !purchaseToken) return [];
      return {
        purchaseToken,
        async finish() {
          if (!isAcknowledged(purchase)) await finishTransaction({ purchase, isConsumable: false });
          finishedTokens.add(purchaseToken);
        },
      };
    });
  }

  function createPurchaseResult(purchases: Purchase[]): StorePurchaseResult {
    const [transaction] = listPaidTransactions(purchases);
    return transaction ? { outcome: 'paid', transaction } : { outcome: 'pending' };
  }

  return {
    id,
    async fetchPrice(productId) {
      await initConnection();
      const { offerToken, ...price } = await fetchOffer(productId);
      return price;
    },
    async requestPurchase(productId) {
      await initConnection();
      // After a reinstall, Google Play would bill a second plan beside the one already owned.
      const ownedPurchases = await getAvailablePurchases();
      if (ownedPurchases.length > 0) return createPurchaseResult(ownedPurchases);

      const { offerToken } = await fetchOffer(productId);
      isSheetOpen = true;
      try {
        return createPurchaseResult([await showPurchaseSheet(productId, offerToken)]);
      } catch (error) {
        return { outcome: getErrorOutcome(error) };
      } finally {
        isSheetOpen = false;
      }
    },
    async restoreTransactions() {
      await initConnection();
      await restorePurchases();
      return listPaidTransactions(await getAvailablePurchases());
    },
    async listUnfinishedTransactions() {
      await initConnection();
      // In this function's name, "pending" means unfinished and not awaiting payment.
      if (id === 'apple') return listPaidTransactions(await getPendingTransactionsIOS());
      // The server also acknowledges a purchase on Google's notification, which names no anonId.
      // An acknowledged purchase may therefore be unlinked, so each is reported once per launch.
      const transactions = listPaidTransactions(await getAvailablePurchases());
      return transactions.filter(({ purchaseToken }) => !finishedTokens.has(purchaseToken));
    },
    addTransactionListener(listener) {
      const subscription = purchaseUpdatedListener(({ purchaseState }) => {
        if (!isSheetOpen && purchaseState === 'purchased') listener();
      });
      return () => subscription.remove();
    },
    async openManagementPage() {
      await Linking.openURL(managementUrls[id]);
    },
  };
}
