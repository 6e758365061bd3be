import type { LocalDate, PlanId, QuotaKind, ReportRequest, StoreId } from '@cbt/core';
import type { Generated } from 'kysely';

export interface Tables {
  usageCounters: {
    anonId: string;
    kind: QuotaKind;
    tier: 'free' | 'subscriber';
    periodStart: LocalDate;
    usageCount: number;
  };
  freeTrafficCounters: {
    hourStart: Date;
    usageCount: number;
  };
  purchases: {
    store: StoreId;
    purchaseId: string;
    environment: 'production' | 'sandbox';
    plan: PlanId;
    /** Null when the store grants no access, as after a refund. */
    entitledUntil: Date | null;
    willRenew: boolean;
    needsAcknowledgement: boolean;
    replacedPurchaseId: string | null;
    checkedAt: Date;
  };
  purchaseLinks: {
    store: StoreId;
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
