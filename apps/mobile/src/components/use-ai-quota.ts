import {
  createUsageChanges,
  freeQuotaLimits,
  getUsageCount,
  toLocalDate,
  type QuotaKind,
} from '@cbt/core';

import { useIsPremium } from './use-is-premium';
import { useServices } from '../services/services';
import { useToday } from '../services/use-clock';
import { getSettings, updateSettings, useSettings } from '../storage/settings';
import { useStorage } from '../storage/storage-provider';

export interface AiQuota {
  /** `undefined` for a subscriber. */
  remainingCount: number | undefined;
  /** Reads the clock when called, because `remainingCount` lags midnight by up to 30 seconds. */
  isExhausted: () => boolean;
  /** Counts one request that succeeded. */
  recordUsage: () => void;
  /** Adopts the server's verdict that the free quota is used up. */
  recordExhaustion: () => void;
}

export function useAiQuota(kind: QuotaKind): AiQuota {
  const storage = useStorage();
  const { clock } = useServices();
  const isPremium = useIsPremium();
  const usageCount = getUsageCount(useSettings(), kind, useToday());
  const limit = freeQuotaLimits[kind];

  function addUsage(addedCount: number): void {
    if (isPremium) return;
    const now = clock.now();
    const today = toLocalDate(now);
    // The server also enforces the quota, so a failed write needs no message.
    updateSettings(
      storage,
      (settings) =>
        createUsageChanges(kind, getUsageCount(settings, kind, today) + addedCount, today),
      now,
    ).catch(() => undefined);
  }

  return {
    remainingCount: isPremium ? undefined : Math.max(0, limit - usageCount),
    isExhausted: () =>
      !isPremium && getUsageCount(getSettings(storage), kind, toLocalDate(clock.now())) >= limit,
    recordUsage: () => addUsage(1),
    recordExhaustion: () => addUsage(limit),
  };
}
