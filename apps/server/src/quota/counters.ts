import type { Database } from '../database/database';
import type { Tables } from '../database/tables';

export type UsageCounterKey = Omit<Tables['usageCounters'], 'usageCount'>;

/** Returns false when the counter is at `limit`. One statement, so it is atomic. */
export async function incrementUsageCounter(
  database: Database,
  key: UsageCounterKey,
  limit: number,
): Promise<boolean> {
  const result = await database
    .insertInto('usageCounters')
    .values({ ...key, usageCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['periodStart', 'ownerId', 'kind'])
        .doUpdateSet((eb) => ({ usageCount: eb('usageCounters.usageCount', '+', 1) }))
        .where('usageCounters.usageCount', '<', limit),
    )
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function decrementUsageCounter(
  database: Database,
  key: UsageCounterKey,
): Promise<void> {
  await database
    .updateTable('usageCounters')
    .set((eb) => ({ usageCount: eb('usageCount', '-', 1) }))
    .where((eb) => eb.and(key))
    .execute();
}

/** Returns false when all free ids together have made `limit` requests since `hourStart`. */
export async function incrementFreeTrafficCounter(
  database: Database,
  hourStart: Date,
  limit: number,
): Promise<boolean> {
  const result = await database
    .insertInto('freeTrafficCounters')
    .values({ hourStart, usageCount: 1 })
    .onConflict((conflict) =>
      conflict
        .column('hourStart')
        .doUpdateSet((eb) => ({ usageCount: eb('freeTrafficCounters.usageCount', '+', 1) }))
        .where('freeTrafficCounters.usageCount', '<', limit),
    )
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

export async function decrementFreeTrafficCounter(
  database: Database,
  hourStart: Date,
): Promise<void> {
  await database
    .updateTable('freeTrafficCounters')
    .set((eb) => ({ usageCount: eb('usageCount', '-', 1) }))
    .where('hourStart', '=', hourStart)
    .execute();
}
