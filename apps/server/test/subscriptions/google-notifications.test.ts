import { describe, expect, it } from 'vitest';

import { generateEcKeyPair } from '../support/certificate-chain';
import { createStoreTestServer, NO_ENTITLEMENT } from '../support/create-store-test-server';
import {
  buildLineItem,
  buildPushBody,
  signPushToken,
  startMockGooglePlay,
} from '../support/mock-google-play';

const TOKEN = 'first-token';
const NEW_TOKEN = 'second-token';
const LATER_EXPIRY = '2027-05-10T12:00:00.000Z';
const EXPIRED = { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' };
const yearlyLineItems = [buildLineItem({ productId: 'premium_yearly' })];

function buildSubscriptionPush(purchaseToken = TOKEN) {
  return buildPushBody({ subscriptionNotification: { purchaseToken } });
}

async function startWithSubscriber() {
  const googlePlay = await startMockGooglePlay();
  const testServer = await createStoreTestServer('google', googlePlay.verifier);
  googlePlay.setSubscription(TOKEN);
  await testServer.postPurchase(TOKEN);
  expect(await testServer.getEntitlement()).toMatchObject({ active: true });

  function sendPush(body: object = buildSubscriptionPush(), idToken = signPushToken()) {
    return testServer.postNotification(body, { authorization: `Bearer ${idToken}` });
  }
  return { ...testServer, googlePlay, sendPush };
}

describe('a Google Play notification', () => {
  it.each([
    {
      event: 'a renewal',
      subscription: { lineItems: [buildLineItem({ expiryTime: LATER_EXPIRY })] },
      expected: { active: true, expiresAt: LATER_EXPIRY, willRenew: true },
    },
    {
      event: 'a cancellation',
      subscription: {
        subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
        lineItems: [buildLineItem({ autoRenewingPlan: {} })],
      },
      expected: { active: true, willRenew: false },
    },
    {
      event: 'an account hold',
      subscription: { subscriptionState: 'SUBSCRIPTION_STATE_ON_HOLD' },
      expected: NO_ENTITLEMENT,
    },
  ])('applies $event', async ({ subscription, expected }) => {
    const { googlePlay, sendPush, getEntitlement } = await startWithSubscriber();
    googlePlay.setSubscription(TOKEN, subscription);

    await sendPush();

    expect(await getEntitlement()).toMatchObject(expected);
  });

  it('applies a refund', async () => {
    const { googlePlay, sendPush, getEntitlement } = await startWithSubscriber();
    googlePlay.setSubscription(TOKEN, EXPIRED);

    await sendPush(buildPushBody({ voidedPurchaseNotification: { purchaseToken: TOKEN } }));

    expect(await getEntitlement()).toEqual(NO_ENTITLEMENT);
  });

  it.each([
    ['a plan change', { linkedPurchaseToken: TOKEN }],
    [
      'a new signup in the Play Store',
      { outOfAppPurchaseContext: { expiredPurchaseToken: TOKEN } },
    ],
  ])('moves the user to the new token after %s', async (_description, link) => {
    const { googlePlay, sendPush, getEntitlement } = await startWithSubscriber();
    googlePlay.setSubscription(NEW_TOKEN, { ...link, lineItems: yearlyLineItems });

    await sendPush(buildSubscriptionPush(NEW_TOKEN));

    expect(await getEntitlement()).toMatchObject({ active: true, plan: 'yearly' });
  });

  it('keeps the old plan while a plan change awaits payment', async () => {
    const { googlePlay, sendPush, getEntitlement } = await startWithSubscriber();
    googlePlay.setSubscription(NEW_TOKEN, {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      linkedPurchaseToken: TOKEN,
      lineItems: yearlyLineItems,
    });

    await sendPush(buildSubscriptionPush(NEW_TOKEN));

    expect(await getEntitlement()).toMatchObject({ active: true, plan: 'monthly' });
  });

  it('is processed once when it is delivered twice', async () => {
    const { googlePlay, sendPush } = await startWithSubscriber();
    const body = buildSubscriptionPush();
    await sendPush(body);
    const { apiRequestCount } = googlePlay.state;

    await sendPush(body);

    expect(googlePlay.state.apiRequestCount).toBe(apiRequestCount);
  });

  it('gets a 200 when it is a duplicate', async () => {
    const { sendPush } = await startWithSubscriber();
    const body = buildSubscriptionPush();
    await sendPush(body);

    expect((await sendPush(body)).statusCode).toBe(200);
  });

  it.each([
    ['a test', buildPushBody({ testNotification: { version: '1.0' } })],
    ['for a token that Google refuses', buildSubscriptionPush('unknown-token')],
  ])('gets a 200, which ends redelivery, when it is %s', async (_description, body) => {
    const { sendPush } = await startWithSubscriber();

    const response = await sendPush(body);

    expect(response.statusCode).toBe(200);
  });

  it('is ignored when it is for another app', async () => {
    const { googlePlay, sendPush, getEntitlement } = await startWithSubscriber();
    googlePlay.setSubscription(TOKEN, EXPIRED);
    const subscriptionNotification = { purchaseToken: TOKEN };

    await sendPush(buildPushBody({ packageName: 'com.example.other', subscriptionNotification }));

    expect(await getEntitlement()).toMatchObject({ active: true });
  });

  it('gets a 400 that names message.data when that is not JSON', async () => {
    const { sendPush } = await startWithSubscriber();

    const response = await sendPush({ message: { messageId: '1', data: 'not JSON' } });

    expect(response.json()).toEqual({
      code: 'invalid_input',
      message: 'message.data must be a JSON string',
    });
  });

  it.each([
    ['is missing', ''],
    ['has another audience', signPushToken({ aud: 'another-service' })],
    ['is from another account', signPushToken({ email: 'someone@example.com' })],
    ['has an unverified email', signPushToken({ email_verified: false })],
    ['has expired', signPushToken({ iat: 1_600_000_000, exp: 1_600_003_600 })],
    ['is signed with another key', signPushToken({}, generateEcKeyPair().privateKey)],
  ])('is refused when its ID token %s', async (_description, idToken) => {
    const { sendPush } = await startWithSubscriber();

    const response = await sendPush(buildSubscriptionPush(), idToken);

    expect(response.statusCode).toBe(401);
  });
});
