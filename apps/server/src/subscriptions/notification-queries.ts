import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

type ProcessedNotification = Tables['storeNotifications'];

export async function isNotificationProcessed(
  database: Database,
  key: Pick<ProcessedNotification, 'store' | 'notificationId'>,
): Promise<boolean> {
  const row = await database
    .selectFrom('storeNotifications')
    .select('processedAt')
    .where((eb) => eb.and(key))
    .executeTakeFirst();
  return row !== undefined;
}

export async function saveProcessedNotification(
  database: Database,
  notification: ProcessedNotification,
): Promise<void> {
  await database
    .insertInto('storeNotifications')
    .values(notification)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
