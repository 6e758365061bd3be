import * as Iap from 'expo-iap';
import { Linking, Platform } from 'react-native';

import { createIapStore } from '../../src/adapters/iap-store';
import { createEmitter } from '../../src/services/observable';

jest.mock('expo-iap');

const SKU = 'premium_yearly';
const PAID = { productId: SKU, purchaseState: 'purchased', purchaseToken: 'token' };
const PENDING = { ...PAID, purchaseState: 'pending' };
const PRICE = { displayPrice: '£39.99', price: 39.99, currency: 'GBP' };
const PAID_RESULT = { outcome: 'paid', transaction: { purchaseToken: 'token' } };

const products = {
  ios: { type: 'subs', platform: 'ios', ...PRICE },
  android: {
    type: 'subs',
    platform: 'android',
    currency: 'GBP',
    displayPrice: 'Free',
    subscriptionOffers: [
      {
        price: 0,
        offerTokenAndroid: 'trial',
        pricingPhasesAndroid: { pricingPhaseList: [{}, {}] },
      },
      { ...PRICE, offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [{}] } },
    ],
  },
};

function createStore(platform = Platform.OS) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const purchases = createEmitter();
  const errors = createEmitter();
  Iap.purchaseUpdatedListener.mockImplementation((listener) => ({
    remove: purchases.subscribe(listener),
  }));
  Iap.purchaseErrorListener.mockImplementation((listener) => ({
    remove: errors.subscribe(listener),
  }));
  Iap.fetchProducts.mockResolvedValue([products[platform]]);
  Iap.getAvailablePurchases.mockResolvedValue([]);
  Iap.requestPurchase.mockImplementation(async () => purchases.emit(PAID));
  return { store: createIapStore(), purchases, errors };
}

afterEach(() => jest.restoreAllMocks());

describe('fetchPrice', () => {
  it.each(['ios', 'android'])('returns the recurring price on %s', async (platform) => {
    expect(await createStore(platform).store.fetchPrice(SKU)).toEqual(PRICE);
  });

  it('rejects when the store does not know the product', async () => {
    const { store } = createStore();
    Iap.fetchProducts.mockResolvedValue([]);

    await expect(store.fetchPrice(SKU)).rejects.toThrow(SKU);
  });
});

describe('requestPurchase', () => {
  it('asks for the base plan and sends no account id', async () => {
    await createStore('android').store.requestPurchase(SKU);

    expect(Iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: {
        apple: { sku: SKU },
        google: { skus: [SKU], subscriptionOffers: [{ sku: SKU, offerToken: 'base' }] },
      },
    });
  });

  it('returns the transaction unfinished', async () => {
    expect(await createStore().store.requestPurchase(SKU)).toMatchObject(PAID_RESULT);
    expect(Iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('finishes the transaction without consuming it', async () => {
    const { transaction } = await createStore().store.requestPurchase(SKU);

    await transaction.finish();

    expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase: PAID, isConsumable: false });
  });

  it('accepts a purchase that arrives only as the return value', async () => {
    const { store } = createStore();
    Iap.requestPurchase.mockResolvedValue(PAID);

    expect(await store.requestPurchase(SKU)).toMatchObject(PAID_RESULT);
  });

  it('returns no transaction while the payment is pending', async () => {
    const { store, purchases } = createStore();
    Iap.requestPurchase.mockImplementation(async () => purchases.emit(PENDING));

    expect(await store.requestPurchase(SKU)).toEqual({ outcome: 'pending' });
  });

  it.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'refused'],
  ])('maps the error event %s to "%s"', async (code, outcome) => {
    const { store, errors } = createStore();
    Iap.requestPurchase.mockImplementation(async () => errors.emit({ code }));

    expect(await store.requestPurchase(SKU)).toEqual({ outcome });
  });

  it('maps a rejection like an error event', async () => {
    const { store } = createStore();
    Iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });

    expect(await store.requestPurchase(SKU)).toEqual({ outcome: 'cancelled' });
  });

  it('returns an owned plan and does not bill a second one', async () => {
    const { store } = createStore();
    Iap.getAvailablePurchases.mockResolvedValue([{ ...PAID, productId: 'premium_monthly' }]);

    expect(await store.requestPurchase(SKU)).toMatchObject(PAID_RESULT);
    expect(Iap.requestPurchase).not.toHaveBeenCalled();
  });
});

describe('existing purchases', () => {
  it('restores paid purchases and omits pending ones', async () => {
    const { store } = createStore();
    Iap.restorePurchases.mockImplementation(async () => {
      Iap.getAvailablePurchases.mockResolvedValue([PENDING, PAID]);
    });

    expect(await store.restoreTransactions()).toMatchObject([{ purchaseToken: 'token' }]);
  });

  it('lists the transactions that StoreKit holds unfinished', async () => {
    const { store } = createStore('ios');
    Iap.getPendingTransactionsIOS.mockResolvedValue([PAID]);

    expect(await store.listUnfinishedTransactions()).toMatchObject([{ purchaseToken: 'token' }]);
  });

  it('lists a Play purchase that the server acknowledged until the app finishes it', async () => {
    const { store } = createStore('android');
    Iap.getAvailablePurchases.mockResolvedValue([{ ...PAID, isAcknowledgedAndroid: true }]);
    const [transaction] = await store.listUnfinishedTransactions();

    await transaction.finish();

    expect(await store.listUnfinishedTransactions()).toEqual([]);
  });
});

describe('addTransactionListener', () => {
  it.each([
    [PAID, 1],
    [PENDING, 0],
  ])('reports %j %i times outside the payment sheet', (purchase, expectedCount) => {
    const { store, purchases } = createStore();
    const listener = jest.fn();
    store.addTransactionListener(listener);

    purchases.emit(purchase);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  it('ignores the purchase that requestPurchase returns', async () => {
    const { store } = createStore();
    const listener = jest.fn();
    store.addTransactionListener(listener);

    await store.requestPurchase(SKU);

    expect(listener).not.toHaveBeenCalled();
  });
});

it.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])('opens the subscription page of the store on %s', async (platform, host) => {
  await createStore(platform).store.openManagementPage();

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));
});
