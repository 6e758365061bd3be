import type { LocalDate, QuotaKind, ReportRequest, StoreId } from '@cbt/core';
import type { Generated } from 'kysely';

import type { StorePurchase } from '../subscriptions/purchase-verifier';

export interface Tables {
  usageCounters: {
    /** A free user's anonymous id, or the id of a subscriber's purchase. */
    ownerId: string;
    kind: QuotaKind;
    periodStart: LocalDate;
    usageCount: number;
    /** A random id for each counted request, so that returning its unit can be retried safely. */
    reservationIds: string[];
  };
  freeTrafficCounters: {
    hourStart: Date;
    usageCount: number;
  };
  purchases: Omit<StorePurchase, 'acknowledge'> & {
    id: Generated<string>;
    store: StoreId;
    /** When the request that returned this state was sent to the store. */
    checkedAt: Date;
    nextCheckAt: Date | null;
  };
  purchaseLinks: {
    purchaseId: string;
    anonId: string;
    linkedAt: Date;
  };
  storeNotifications: {
    store: StoreId;
    notificationId: string;
    processedAt: Date;
  };
  reports: {
    id: Generated<string>;
    reason: ReportRequest['reason'];
    reply: string | null;
    createdAt: Date;
  };
}
