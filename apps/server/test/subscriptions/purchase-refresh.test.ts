import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';

import { createStoreTestServer, NO_ENTITLEMENT } from '../support/create-store-test-server';
import { buildLineItem, startMockGooglePlay } from '../support/mock-google-play';
import { TEST_EXPIRY, TEST_NOW } from '../support/test-clock';

const TOKEN = 'play-token';
const LATER_EXPIRY = '2027-05-10T12:00:00.000Z';
const EXPIRED = { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' };

async function startWithPurchase(subscription = {}) {
  const googlePlay = await startMockGooglePlay();
  const testServer = await createStoreTestServer('google', googlePlay.verifier);
  googlePlay.setSubscription(TOKEN, subscription);
  await testServer.postPurchase(TOKEN);
  googlePlay.state.apiRequestCount = 0;
  return { ...testServer, googlePlay };
}

describe('the periodic check of purchases', () => {
  it('finds a renewal whose notification was lost', async () => {
    const { googlePlay, refreshPurchasesAt, getEntitlement } = await startWithPurchase();
    googlePlay.setSubscription(TOKEN, { lineItems: [buildLineItem({ expiryTime: LATER_EXPIRY })] });

    await refreshPurchasesAt(TEST_EXPIRY);

    expect(await getEntitlement()).toMatchObject({ active: true, expiresAt: LATER_EXPIRY });
  });

  it('finds within a day a refund whose notification was lost', async () => {
    const { googlePlay, refreshPurchasesAt, getEntitlement } = await startWithPurchase();
    googlePlay.setSubscription(TOKEN, EXPIRED);

    await refreshPurchasesAt(addHours(TEST_NOW, 24));

    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it('finds a recovery from an account hold', async () => {
    const { googlePlay, refreshPurchasesAt, getEntitlement } = await startWithPurchase({
      subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD',
    });
    googlePlay.setSubscription(TOKEN);

    await refreshPurchasesAt(addHours(TEST_NOW, 24));

    expect(await getEntitlement()).toMatchObject({ active: true });
  });

  it('skips a purchase that has ended', async () => {
    const lineItems = [buildLineItem({ autoRenewingPlan: {} })];
    const { googlePlay, refreshPurchasesAt } = await startWithPurchase({ ...EXPIRED, lineItems });

    await refreshPurchasesAt(addDays(TEST_NOW, 30));

    expect(googlePlay.state.apiRequestCount).toBe(0);
  });

  it('asks the store once when several instances run it together', async () => {
    const { googlePlay, refreshPurchasesAt } = await startWithPurchase();

    await Promise.all(Array.from({ length: 5 }, () => refreshPurchasesAt(TEST_EXPIRY)));

    expect(googlePlay.state.apiRequestCount).toBe(1);
  });

  it('waits 15 minutes before it retries a failed check', async () => {
    const { googlePlay, refreshPurchasesAt } = await startWithPurchase();
    googlePlay.state.apiStatusCode = 403;

    for (const minuteCount of [0, 14, 15])
      await refreshPurchasesAt(addMinutes(TEST_EXPIRY, minuteCount));

    expect(googlePlay.state.apiRequestCount).toBe(2);
  });

  it.each([
    { hourCount: 23, expectedActive: true },
    { hourCount: 24, expectedActive: false },
  ])(
    'leaves active $expectedActive when it fails $hourCount hours after a renewal was due',
    async ({ hourCount, expectedActive }) => {
      const { googlePlay, refreshPurchasesAt, getEntitlement } = await startWithPurchase();
      googlePlay.state.apiStatusCode = 403;

      await refreshPurchasesAt(addHours(TEST_EXPIRY, hourCount));

      expect(await getEntitlement()).toMatchObject({ active: expectedActive });
    },
  );

  it('is not needed for a cancelled purchase to end at its expiry', async () => {
    const lineItems = [buildLineItem({ autoRenewingPlan: {} })];
    const { clock, getEntitlement } = await startWithPurchase({ lineItems });

    clock.setTime(TEST_EXPIRY);

    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });
});
