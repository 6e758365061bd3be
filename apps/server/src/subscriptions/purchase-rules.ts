import type { EntitlementStatus } from '@cbt/core';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';

import type { Purchase } from './purchase-queries';
import type { StorePurchase } from './purchase-verifier';

const CHECK_INTERVAL_HOURS = 24;
const RETRY_INTERVAL_MINUTES = 15;
const RENEWAL_LEEWAY_HOURS = 24;

/**
 * A renewing purchase stays active past its expiry until the store has been asked about the
 * renewal, so that a late notification or a store outage does not lock out a paying user.
 */
export function isPurchaseActive(purchase: Purchase, now: Date): boolean {
  const { entitledUntil, willRenew, checkedAt } = purchase;
  if (!entitledUntil) return false;
  const mayHaveRenewed = willRenew && checkedAt < entitledUntil;
  return now < (mayHaveRenewed ? addHours(entitledUntil, RENEWAL_LEEWAY_HOURS) : entitledUntil);
}

export function toEntitlementStatus(activePurchase: Purchase | undefined): EntitlementStatus {
  if (!activePurchase) return { active: false, plan: 'none' };
  const { plan, entitledUntil, willRenew } = activePurchase;
  return { active: true, plan, expiresAt: entitledUntil?.toISOString(), willRenew };
}

/** Returns when to ask the store again in case a notification is lost, or null once it has ended. */
export function getNextCheckTime(purchase: StorePurchase, now: Date): Date | null {
  const { acknowledge, entitledUntil, willRenew } = purchase;
  if (acknowledge) return getRetryTime(now);
  const routineCheckTime = addHours(now, CHECK_INTERVAL_HOURS);
  if (!entitledUntil) return willRenew ? routineCheckTime : null;
  return entitledUntil > now ? min([entitledUntil, routineCheckTime]) : getRetryTime(now);
}

export function getRetryTime(now: Date): Date {
  return addMinutes(now, RETRY_INTERVAL_MINUTES);
}
