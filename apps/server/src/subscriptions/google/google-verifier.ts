import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { type } from 'arktype';

import { parseNotification } from './google-notification';
import { findCurrentLineItem, toStorePurchase, type GoogleSubscription } from './google-purchase';
import { ApiError } from '../../http/api-error';
import { parseBearerToken } from '../../http/authentication';
import { STORE_TIMEOUT_MS } from '../await-store-response';
import type { PurchaseVerifier, StorePurchase } from '../purchase-verifier';

export interface GoogleConfig {
  packageName: string;
  serviceAccount: { email: string; key: string };
  /** The claims of the token with which Pub/Sub authenticates its push requests. */
  push: { audience: string; email: string };
}

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

// 400: malformed, or issued for another app. 404: unknown. 410: expired over 60 days ago.
const invalidTokenErrorSchema = type({
  status: '400 | 404 | 410',
  // The OAuth endpoint also answers 400, for a revoked key, but its `error` is a string.
  response: { data: { error: 'object' } },
});

export function createGoogleVerifier(
  config: GoogleConfig,
  fetchImplementation?: typeof fetch,
): PurchaseVerifier {
  const { packageName, serviceAccount, push } = config;
  const transporterOptions = { fetchImplementation, timeout: STORE_TIMEOUT_MS };
  const idTokenClient = new auth.OAuth2({ transporterOptions });
  const { purchases } = androidpublisher({
    version: 'v3',
    // An explicit JWT client never looks for credentials on the metadata server.
    auth: new auth.JWT({ ...serviceAccount, scopes: [API_SCOPE], transporterOptions }),
  });

  async function fetchSubscription(token: string): Promise<GoogleSubscription> {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      if (!invalidTokenErrorSchema.allows(error)) throw error;
      throw new ApiError('purchase_refused', `the store refused the token with ${error.status}`);
    }
  }

  async function verifyPurchase(token: string): Promise<StorePurchase> {
    const subscription = await fetchSubscription(token);
    const purchase = toStorePurchase(token, subscription);
    const isAcknowledged = subscription.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING';
    if (isAcknowledged || !purchase.entitledUntil) return purchase;

    const subscriptionId = findCurrentLineItem(subscription)?.productId ?? undefined;
    return {
      ...purchase,
      async acknowledge() {
        await purchases.subscriptions.acknowledge({ packageName, subscriptionId, token });
      },
    };
  }

  async function authenticatePush(authorization: string | undefined): Promise<void> {
    const idToken = parseBearerToken(authorization);
    if (!idToken) throw new ApiError('unauthorised', 'authorization must hold a Google ID token');
    // Pub/Sub redelivers after any error status, so a failed certificate fetch can be a 401 too.
    const ticket = await idTokenClient
      .verifyIdToken({ idToken, audience: push.audience })
      .catch(() => {
        throw new ApiError('unauthorised', 'the ID token could not be verified for the audience');
      });
    // Any Google account can obtain a token for this audience, so the sender is checked as well.
    const claims = ticket.getPayload();
    if (claims?.email !== push.email || claims.email_verified !== true) {
      throw new ApiError('unauthorised', 'the ID token is not from the push service account');
    }
  }

  return {
    verifyPurchase,
    fetchPurchase: ({ storePurchaseId }) => verifyPurchase(storePurchaseId),
    async verifyNotification({ body, authorization }) {
      await authenticatePush(authorization);
      return parseNotification(body, packageName);
    },
  };
}
