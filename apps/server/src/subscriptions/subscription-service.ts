import type { EntitlementStatus } from '@cbt/core';

import type { Clock } from '../clock';
import type { Database } from '../database/database';

export interface SubscriptionService {
  getEntitlement(anonId: string): Promise<EntitlementStatus>;
}

export function createSubscriptionService(options: {
  database: Database;
  clock: Clock;
}): SubscriptionService {
  const { database, clock } = options;
  return {
    async getEntitlement(anonId) {
      const purchase = await database
        .selectFrom('purchases')
        .innerJoin('purchaseLinks', (join) =>
          join
            .onRef('purchaseLinks.store', '=', 'purchases.store')
            .onRef('purchaseLinks.purchaseId', '=', 'purchases.purchaseId'),
        )
        .selectAll('purchases')
        .where('anonId', '=', anonId)
        .where('entitledUntil', '>', clock.now())
        .orderBy('entitledUntil', 'desc')
        .executeTakeFirst();
      if (!purchase?.entitledUntil) return { active: false, plan: 'none' };
      const { plan, entitledUntil, willRenew } = purchase;
      return { active: true, plan, expiresAt: entitledUntil.toISOString(), willRenew };
    },
  };
}
