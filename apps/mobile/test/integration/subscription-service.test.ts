import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';

import { createTestClient } from './connect-to-server';
import { createFakePurchaseVerifiers } from '../../../server/dev/fake-purchase-verifiers';
import { ApiError } from '../../../server/src/http/api-error';
import { createTestServer, TEST_ANON_ID } from '../../../server/test/support/create-test-server';
import { createTestClock } from '../../../server/test/support/test-clock';

const INACTIVE = { active: false, plan: 'none' };
const YEARLY = { active: true, plan: 'yearly' };
const STORE_OUTAGE = new ApiError('unavailable', 'the store did not answer');
const REFUSAL = new ApiError('purchase_refused', 'the purchase is for another app');

async function connectWithStore() {
  const purchaseVerifiers = createFakePurchaseVerifiers(createTestClock());
  const verifyPurchase = vi.spyOn(purchaseVerifiers.apple, 'verifyPurchase');
  const { url, server } = await createTestServer({ purchaseVerifiers });
  const { subscriptionService: service, store } = createTestClient({ serverUrl: url });
  const buyYearlyPlan = () => service.purchase(TEST_ANON_ID, 'yearly');
  return { service, store, server, verifyPurchase, buyYearlyPlan };
}

describe('getPlans', () => {
  it('joins the server’s plans with the store’s prices', async () => {
    const { service } = await connectWithStore();

    expect(await service.getPlans(TEST_ANON_ID)).toEqual([
      { id: 'monthly', displayPrice: '$7.99', price: 7.99, currency: 'USD' },
      { id: 'yearly', displayPrice: '$47.99', price: 47.99, currency: 'USD' },
    ]);
  });

  it('fails when the store has no prices', async () => {
    const { service, store } = await connectWithStore();
    vi.spyOn(store, 'fetchPrice').mockRejectedValue(new Error('Billing is unavailable'));

    await expect(service.getPlans(TEST_ANON_ID)).rejects.toMatchObject({ reason: 'failed' });
  });
});

describe('purchase', () => {
  it('returns the entitlement that the server granted', async () => {
    const { buyYearlyPlan } = await connectWithStore();

    expect(await buyYearlyPlan()).toMatchObject({ outcome: 'purchased', entitlement: YEARLY });
  });

  it('finishes a verified transaction', async () => {
    const { buyYearlyPlan, store } = await connectWithStore();

    await buyYearlyPlan();

    expect(await store.listUnfinishedTransactions()).toEqual([]);
  });

  it('gives the store the product id and nothing else', async () => {
    const { buyYearlyPlan, store } = await connectWithStore();
    const requestPurchase = vi.spyOn(store, 'requestPurchase');

    await buyYearlyPlan();

    expect(requestPurchase.mock.calls).toEqual([['premium_yearly']]);
  });

  it.each(['cancelled', 'pending', 'refused'])('does not verify a %s purchase', async (outcome) => {
    const { buyYearlyPlan, store, verifyPurchase } = await connectWithStore();
    store.purchaseOutcome = outcome;

    expect(await buyYearlyPlan()).toEqual({ outcome });
    expect(verifyPurchase).not.toHaveBeenCalled();
  });

  it.each([
    ['unverified', STORE_OUTAGE],
    ['refused', REFUSAL],
  ])('leaves a transaction unfinished when it is %s', async (outcome, error) => {
    const { buyYearlyPlan, store, verifyPurchase } = await connectWithStore();
    verifyPurchase.mockRejectedValueOnce(error);

    expect(await buyYearlyPlan()).toEqual({ outcome });
    expect(await store.listUnfinishedTransactions()).toHaveLength(1);
  });

  it('refuses a genuine purchase that has expired', async () => {
    const { buyYearlyPlan, verifyPurchase } = await connectWithStore();
    const purchase = await verifyPurchase('fake:yearly:1');
    verifyPurchase.mockResolvedValueOnce({ ...purchase, entitledUntil: new Date('2020-01-01') });

    expect(await buyYearlyPlan()).toEqual({ outcome: 'refused' });
  });

  it('succeeds although the store fails to finish the transaction', async () => {
    const { buyYearlyPlan, store } = await connectWithStore();
    const finish = () => Promise.reject(new Error('The store disconnected'));
    const transaction = { purchaseToken: 'fake:yearly:1', finish };
    vi.spyOn(store, 'requestPurchase').mockResolvedValue({ outcome: 'paid', transaction });

    expect(await buyYearlyPlan()).toMatchObject({ outcome: 'purchased' });
  });

  it('takes no payment while the server is unreachable', async () => {
    const { buyYearlyPlan, store, server } = await connectWithStore();
    await server.close();

    await expect(buyYearlyPlan()).rejects.toMatchObject({ reason: 'unreachable' });
    expect(await store.restoreTransactions()).toEqual([]);
  });
});

describe('getEntitlement', () => {
  it('completes a transaction that a crash interrupted', async () => {
    const { service, store } = await connectWithStore();
    await store.requestPurchase('premium_yearly');

    expect(await service.getEntitlement(TEST_ANON_ID)).toMatchObject(YEARLY);
    expect(await store.listUnfinishedTransactions()).toEqual([]);
  });

  it('completes a transaction that an outage interrupted', async () => {
    const { service, buyYearlyPlan, verifyPurchase } = await connectWithStore();
    verifyPurchase.mockRejectedValueOnce(STORE_OUTAGE);
    await buyYearlyPlan();

    expect(await service.getEntitlement(TEST_ANON_ID)).toMatchObject(YEARLY);
  });

  it('answers when the phone’s store is unavailable', async () => {
    const { service, store, buyYearlyPlan } = await connectWithStore();
    await buyYearlyPlan();
    vi.spyOn(store, 'listUnfinishedTransactions').mockRejectedValue(new Error('Signed out'));

    expect(await service.getEntitlement(TEST_ANON_ID)).toMatchObject(YEARLY);
  });

  it('rejects when the server is unreachable, so that the cached entitlement stays', async () => {
    const { service, server } = await connectWithStore();
    await server.close();

    const entitlement = service.getEntitlement(TEST_ANON_ID);

    await expect(entitlement).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('restore', () => {
  it('links the purchase to the anonId of a new installation', async () => {
    const { service, buyYearlyPlan } = await connectWithStore();
    await buyYearlyPlan();
    const newAnonId = randomUUID();
    expect(await service.getEntitlement(newAnonId)).toEqual(INACTIVE);

    expect(await service.restore(newAnonId)).toMatchObject(YEARLY);
  });

  it('finds nothing for a store account with no purchase', async () => {
    const { service } = await connectWithStore();

    expect(await service.restore(TEST_ANON_ID)).toEqual(INACTIVE);
  });

  it('continues past a transaction that the server refuses', async () => {
    const { service, store } = await connectWithStore();
    vi.spyOn(store, 'restoreTransactions').mockResolvedValue([
      { purchaseToken: 'tampered', finish: async () => {} },
      { purchaseToken: 'fake:yearly:1', finish: async () => {} },
    ]);

    expect(await service.restore(TEST_ANON_ID)).toMatchObject(YEARLY);
  });

  it('fails during an outage, and does not claim that there is nothing to restore', async () => {
    const { service, buyYearlyPlan, verifyPurchase } = await connectWithStore();
    await buyYearlyPlan();
    verifyPurchase.mockRejectedValueOnce(STORE_OUTAGE);

    await expect(service.restore(randomUUID())).rejects.toMatchObject({ reason: 'failed' });
  });
});
