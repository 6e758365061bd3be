import type { LocalDate, QuotaKind } from '@cbt/core';

import type { Database } from '../database/database';

/** One request's share of a usage counter. */
export interface UsageUnit {
  reservationId: string;
  ownerId: string;
  kind: QuotaKind;
  periodStart: LocalDate;
}

/** Returns false when the counter is at `limit`. One statement, so it is atomic. */
export async function incrementUsageCounter(
  database: Database,
  { reservationId, ...key }: UsageUnit,
  limit: number,
): Promise<boolean> {
  const result = await database
    .insertInto('usageCounters')
    .values({ ...key, usageCount: 1, reservationIds: [reservationId] })
    .onConflict((conflict) =>
      conflict
        .columns(['periodStart', 'ownerId', 'kind'])
        .doUpdateSet((eb) => ({
          usageCount: eb('usageCounters.usageCount', '+', 1),
          reservationIds: eb.fn('array_append', [
            'usageCounters.reservationIds',
            eb.val(reservationId),
          ]),
        }))
        .where('usageCounters.usageCount', '<', limit),
    )
    .executeTakeFirst();
  return result.numInsertedOrUpdatedRows === 1n;
}

/** Idempotent, and has no effect for a unit that was never counted. */
export async function decrementUsageCounter(
  database: Database,
  { reservationId, ...key }: UsageUnit,
): Promise<void> {
  await database
    .updateTable('usageCounters')
    .set((eb) => ({
      usageCount: eb('usageCount', '-', 1),
      reservationIds: eb.fn('array_remove', ['reservationIds', eb.val(reservationId)]),
    }))
    .where((eb) => eb.and(key))
    .where('reservationIds', '@>', (eb) => eb.val([reservationId]))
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
