import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

/** Shows the store's payment sheet. Rejects with the store's error if no purchase results. */
export function showPurchaseSheet(sku: string, offerToken?: string): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  const result = new Promise<Purchase>((resolve, reject) => {
    function handlePurchase(purchase: Purchase | null | undefined): void {
      if (purchase?.productId === sku) resolve(purchase);
    }
    subscriptions.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    const request = { apple: { sku }, google: { skus: [sku], subscriptionOffers } };
    // The return value counts too: on iOS the listener skips a transaction that it has seen before.
    requestPurchase({ type: 'subs', request }).then(
      (purchases) => [purchases].flat().forEach(handlePurchase),
      reject,
    );
  });
  return result.finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export function getErrorOutcome(error: unknown): 'cancelled' | 'pending' | 'refused' {
  const code = error instanceof Object && 'code' in error ? error.code : undefined;
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
  return 'refused';
}
