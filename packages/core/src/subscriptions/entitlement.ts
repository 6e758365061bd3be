import { type } from 'arktype';
import { millisecondsInDay } from 'date-fns/constants';

import { baseRecordSchema, timestampSchema } from '../common';

export const ENTITLEMENT_ID = 'entitlement';
const ENTITLEMENT_CACHE_MS = 7 * millisecondsInDay;

export const planIdSchema = type("'monthly' | 'yearly'");
export type PlanId = typeof planIdSchema.infer;

/** The subscription state as the server reports it. */
export const entitlementStatusSchema = type({
  active: 'boolean',
  plan: planIdSchema.or("'none'"),
  'expiresAt?': timestampSchema,
  'willRenew?': 'boolean',
});
export type EntitlementStatus = typeof entitlementStatusSchema.infer;

export const entitlementSchema = baseRecordSchema
  .merge(entitlementStatusSchema)
  .merge({ checkedAt: timestampSchema });
export type Entitlement = typeof entitlementSchema.infer;

/** Ignores `expiresAt`, because the plan may have renewed while the phone was offline. */
export function isEntitlementActive(entitlement: Entitlement | undefined, now: Date): boolean {
  if (!entitlement?.active) return false;
  // The absolute value stops a clock that was set back from extending the cache without limit.
  return Math.abs(now.getTime() - Date.parse(entitlement.checkedAt)) <= ENTITLEMENT_CACHE_MS;
}
