import { subDays } from 'date-fns/subDays';

import type { Database } from '../database/database';
import { toUtcDate } from '../quota/quota-date';

// A weekly counter is in use for up to 8 days after its Monday, in the latest time zone.
const COUNTER_RETENTION_DAYS = 9;
// Both stores stop redelivering a notification after about 7 days.
const NOTIFICATION_RETENTION_DAYS = 14;
const REPORT_RETENTION_DAYS = 90;
// Counted from the last successful check. A purchase that has not ended is checked daily.
const ENDED_PURCHASE_RETENTION_DAYS = 90;

export async function pruneExpiredRows(database: Database, now: Date): Promise<void> {
  const counterCutoff = subDays(now, COUNTER_RETENTION_DAYS);
  await database
    .deleteFrom('usageCounters')
    .where('periodStart', '<', toUtcDate(counterCutoff))
    .execute();
  await database.deleteFrom('freeTrafficCounters').where('hourStart', '<', counterCutoff).execute();
  await database
    .deleteFrom('storeNotifications')
    .where('processedAt', '<', subDays(now, NOTIFICATION_RETENTION_DAYS))
    .execute();
  await database
    .deleteFrom('reports')
    .where('createdAt', '<', subDays(now, REPORT_RETENTION_DAYS))
    .execute();
  await database
    .deleteFrom('purchases')
    .where('checkedAt', '<', subDays(now, ENDED_PURCHASE_RETENTION_DAYS))
    .where((eb) => eb('entitledUntil', 'is', null).or('entitledUntil', '<', now))
    .execute();
}
