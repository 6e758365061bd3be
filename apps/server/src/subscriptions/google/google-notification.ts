import { type } from 'arktype';

import { parseBody } from '../../http/parse-body';
import type { StoreNotification } from '../purchase-verifier';

const developerNotificationSchema = type('string.json.parse').to({
  packageName: 'string',
  'subscriptionNotification?': { purchaseToken: 'string' },
  'voidedPurchaseNotification?': { purchaseToken: 'string' },
});

const pushBodySchema = type({
  message: {
    messageId: 'string',
    data: type('string')
      .pipe((data) => Buffer.from(data, 'base64').toString())
      .to(developerNotificationSchema),
  },
});

/** Reads the real-time developer notification in the body of a Pub/Sub push request. */
export function parseNotification(body: unknown, packageName: string): StoreNotification {
  const { messageId: notificationId, data } = parseBody(pushBodySchema, body).message;
  const event = data.subscriptionNotification ?? data.voidedPurchaseNotification;
  if (!event || data.packageName !== packageName) return { notificationId };
  // Google serves test purchases from its production API.
  return {
    notificationId,
    purchase: { storePurchaseId: event.purchaseToken, environment: 'production' },
  };
}
