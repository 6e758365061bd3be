import { addMinutes } from 'date-fns/addMinutes';
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';

import { createStoreTestServer, NO_ENTITLEMENT } from '../support/create-store-test-server';
import { buildLineItem, startMockGooglePlay } from '../support/mock-google-play';
import { TEST_EXPIRY, TEST_NOW } from '../support/test-clock';

const TOKEN = 'play-token.AO-J1Ox';
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

async function startServers(subscription = {}) {
  const googlePlay = await startMockGooglePlay();
  googlePlay.setSubscription(TOKEN, subscription);
  return { googlePlay, ...(await createStoreTestServer('google', googlePlay.verifier)) };
}

describe('a Google Play purchase', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'unlocks the plan when it is %s',
    async (state) => {
      const { postPurchase } = await startServers({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      const response = await postPurchase(TOKEN);

      expect(response.json()).toMatchObject({
        active: true,
        plan: 'monthly',
        expiresAt: TEST_EXPIRY,
      });
    },
  );

  it.each(['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'])(
    'unlocks nothing when it is %s',
    async (state) => {
      const { postPurchase } = await startServers({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });

      const response = await postPurchase(TOKEN);

      expect(response.json()).toEqual(NO_ENTITLEMENT);
    },
  );

  it('is accepted from a licence tester', async () => {
    const { postPurchase } = await startServers({ testPurchase: {} });

    const response = await postPurchase(TOKEN);

    expect(response.json().active).toBe(true);
  });

  it('keeps the current plan while a plan change is deferred', async () => {
    const lineItems = [
      buildLineItem({ expiryTime: undefined }),
      buildLineItem({ productId: 'premium_yearly' }),
    ];
    const { postPurchase } = await startServers({ lineItems });

    const response = await postPurchase(TOKEN);

    expect(response.json().plan).toBe('yearly');
  });

  it('unlocks nothing once another token has replaced it', async () => {
    const { googlePlay, postPurchase } = await startServers();
    googlePlay.setSubscription('new-token', { linkedPurchaseToken: TOKEN });
    await postPurchase('new-token');

    const response = await postPurchase(TOKEN, randomUUID());

    expect(response.json()).toEqual(NO_ENTITLEMENT);
  });

  it('is refused for an unknown product', async () => {
    const { postPurchase } = await startServers({
      lineItems: [buildLineItem({ productId: 'tip_jar' })],
    });

    const response = await postPurchase(TOKEN);

    expect(response.json().code).toBe('purchase_refused');
  });

  it.each(['token-of-another-app', 'fake:yearly:1', `other/../${TOKEN}`, `${TOKEN}?`])(
    'is refused with the token %s',
    async (purchaseToken) => {
      const { postPurchase } = await startServers();

      const response = await postPurchase(purchaseToken);

      expect(response.json().code).toBe('purchase_refused');
    },
  );

  it.each([
    ['the API is down', { apiStatusCode: 503 }],
    ['the service account lacks permission', { apiStatusCode: 403 }],
    ['the service account’s key is revoked', { isKeyRevoked: true }],
  ])('gets a 503 when %s', async (_description, state) => {
    const { googlePlay, postPurchase } = await startServers();
    Object.assign(googlePlay.state, state);

    const response = await postPurchase(TOKEN);

    expect(response.statusCode).toBe(503);
  });

  it('logs the status of a failed API request, without the token', async () => {
    const { googlePlay, postPurchase, logLines } = await startServers();
    googlePlay.state.apiStatusCode = 403;

    await postPurchase(TOKEN);

    expect(logLines.join('')).toContain('"status":403');
    expect(logLines.join('')).not.toContain(TOKEN);
  });
});

describe('the acknowledgement of a Google Play purchase', () => {
  it('is sent once for a paid purchase', async () => {
    const { googlePlay, postPurchase } = await startServers(UNACKNOWLEDGED);

    await postPurchase(TOKEN);
    await postPurchase(TOKEN);

    expect(googlePlay.state.acknowledgedTokens).toEqual([TOKEN]);
  });

  it('is not sent while the payment is pending', async () => {
    const subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
    const { googlePlay, postPurchase } = await startServers({
      ...UNACKNOWLEDGED,
      subscriptionState,
    });

    await postPurchase(TOKEN);

    expect(googlePlay.state.acknowledgedTokens).toEqual([]);
  });

  it('does not withhold the plan when it fails', async () => {
    const { googlePlay, postPurchase } = await startServers(UNACKNOWLEDGED);
    googlePlay.state.acknowledgeStatusCode = 503;

    const response = await postPurchase(TOKEN);

    expect(response.json().active).toBe(true);
  });

  it('is retried 15 minutes after it failed', async () => {
    const { googlePlay, postPurchase, refreshPurchasesAt } = await startServers(UNACKNOWLEDGED);
    googlePlay.state.acknowledgeStatusCode = 503;
    await postPurchase(TOKEN);
    googlePlay.state.acknowledgeStatusCode = 200;

    await refreshPurchasesAt(addMinutes(TEST_NOW, 15));

    expect(googlePlay.state.acknowledgedTokens).toEqual([TOKEN]);
  });
});
