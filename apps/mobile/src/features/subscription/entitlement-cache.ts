import type { EntitlementStatus } from '@cbt/core';

import type { Clock } from '../../services/device';
import type { SubscriptionService } from '../../services/subscription-service';
import { saveEntitlement } from '../../storage/entitlement';
import { getSettings } from '../../storage/settings';
import type { Storage } from '../../storage/storage';

export interface EntitlementCache {
  /** Asks the server. A failure rejects and leaves the cached entitlement unchanged. */
  refreshEntitlement: () => Promise<EntitlementStatus>;
  /** Caches the result of Buy or Restore, which outranks every refresh still in flight. */
  recordPurchase: (status: EntitlementStatus) => Promise<void>;
}

export function createEntitlementCache(
  storage: Storage,
  subscriptionService: SubscriptionService,
  clock: Clock,
): EntitlementCache {
  let latestVersion = 0;
  let savedVersion = 0;

  function allocateVersion(): number {
    latestVersion += 1;
    return latestVersion;
  }

  async function saveUnlessStale(status: EntitlementStatus, version: number): Promise<void> {
    if (version < savedVersion) return;
    savedVersion = version;
    await saveEntitlement(storage, status, clock.now());
  }

  return {
    async refreshEntitlement() {
      const version = allocateVersion();
      const status = await subscriptionService.getEntitlement(getSettings(storage).anonId);
      await saveUnlessStale(status, version);
      return status;
    },
    recordPurchase: (status) => saveUnlessStale(status, allocateVersion()),
  };
}
