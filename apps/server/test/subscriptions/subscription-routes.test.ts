import { entitlementStatusSchema } from '@cbt/core';
import { addSeconds } from 'date-fns/addSeconds';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { MAX_IDS_PER_PURCHASE, savePurchase } from '../../src/subscriptions/purchase-queries';
import { NO_ENTITLEMENT } from '../support/create-store-test-server';
import { createTestServer } from '../support/create-test-server';
import { TEST_NOW } from '../support/test-clock';

const yearlyPurchase = { store: 'apple', purchaseToken: 'fake:yearly:1' };

describe('GET /v1/plans', () => {
  it('lists the product id of each plan', async () => {
    const { get } = await createTestServer();

    const response = await get('/v1/plans');

    expect(response.json().plans).toEqual([
      { plan: 'monthly', productId: 'premium_monthly' },
      { plan: 'yearly', productId: 'premium_yearly' },
    ]);
  });
});

describe('GET /v1/entitlement', () => {
  it('is inactive for an id that has no purchase', async () => {
    const { grantSubscription, getEntitlement } = await createTestServer();
    await grantSubscription(randomUUID());

    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('reports the purchase that lasts longest', async () => {
    const { post, getEntitlement } = await createTestServer();
    await post('/v1/purchases', yearlyPurchase);
    await post('/v1/purchases', { store: 'google', purchaseToken: 'fake:monthly:2' });

    expect(entitlementStatusSchema.assert(await getEntitlement()).plan).toBe('yearly');
  });
});

describe('POST /v1/purchases', () => {
  it('restores a yearly purchase to the new id of a reinstalled app', async () => {
    const { post, getEntitlement } = await createTestServer();
    await post('/v1/purchases', yearlyPurchase);
    const newAnonId = randomUUID();

    await post('/v1/purchases', yearlyPurchase, newAnonId);

    expect(await getEntitlement(newAnonId)).toMatchObject({ active: true, plan: 'yearly' });
  });

  it('keeps the five most recent ids of a purchase', async () => {
    const { post, clock, getEntitlement } = await createTestServer();
    const anonIds = Array.from({ length: 6 }, () => randomUUID());

    for (const anonId of anonIds) {
      clock.setTime(addSeconds(clock.now(), 1));
      await post('/v1/purchases', yearlyPurchase, anonId);
    }

    const entitlements = await Promise.all(anonIds.map((anonId) => getEntitlement(anonId)));
    expect(entitlements.map(({ active }) => active)).toEqual([false, true, true, true, true, true]);
  });

  it('keeps five ids when twenty restore at once', async () => {
    const { post, getEntitlement } = await createTestServer();
    const anonIds = Array.from({ length: 20 }, () => randomUUID());

    await Promise.all(anonIds.map((anonId) => post('/v1/purchases', yearlyPurchase, anonId)));

    const entitlements = await Promise.all(anonIds.map((anonId) => getEntitlement(anonId)));
    expect(entitlements.filter(({ active }) => active)).toHaveLength(MAX_IDS_PER_PURCHASE);
  });

  it.each(['apple', 'google'])('is refused when %s has no credentials', async (store) => {
    const { post } = await createTestServer({ purchaseVerifiers: {} });

    const response = await post('/v1/purchases', { ...yearlyPurchase, store });

    expect(response.json().code).toBe('purchase_refused');
  });

  it.each(['fake:weekly:1', 'fake:yearly:', 'yearly'])(
    'is refused by the fake store with %s',
    async (purchaseToken) => {
      const { post } = await createTestServer();

      const response = await post('/v1/purchases', { store: 'google', purchaseToken });

      expect(response.json().code).toBe('purchase_refused');
    },
  );
});

describe('savePurchase', () => {
  it('ignores a state that was requested before the stored one', async () => {
    const { database, grantSubscription, getEntitlement } = await createTestServer();
    await grantSubscription();
    const { id, ...purchase } = await database
      .selectFrom('purchases')
      .selectAll()
      .executeTakeFirstOrThrow();

    await savePurchase(database, {
      ...purchase,
      entitledUntil: null,
      checkedAt: addSeconds(TEST_NOW, -1),
    });

    expect(await getEntitlement()).toMatchObject({ active: true });
  });
});
