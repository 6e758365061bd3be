import { ENTITLEMENT_ID, type EntitlementStatus } from '@cbt/core';

import type { Storage } from './storage';
import { tables } from './tables';

export function saveEntitlement(
  storage: Storage,
  status: EntitlementStatus,
  now: Date,
): Promise<void> {
  const checkedAt = now.toISOString();
  const entitlement = { ...status, id: ENTITLEMENT_ID, updatedAt: checkedAt, checkedAt };
  return storage.write(({ putRecord }) => putRecord(tables.entitlements, entitlement));
}
