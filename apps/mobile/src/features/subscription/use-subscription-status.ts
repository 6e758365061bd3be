import { ENTITLEMENT_ID, type Entitlement } from '@cbt/core';
import { format } from 'date-fns/format';

import { useIsPremium } from '../../components/use-is-premium';
import { useServices } from '../../services/services';
import { tables } from '../../storage/tables';
import { useLoadedRecord } from '../../storage/use-records';

interface SubscriptionStatus {
  /** `stale`: the cached entitlement is active, but was last confirmed over seven days ago. */
  kind: 'free' | 'premium' | 'stale';
  title: string;
  detail: string;
}

function describeRenewal({ expiresAt, willRenew }: Entitlement, now: Date): string {
  // Offline, the cache outlasts an expiry at which the plan may have renewed.
  if (!expiresAt || new Date(expiresAt) <= now) return 'Active';
  return `${willRenew ? 'Renews' : 'Active until'} ${format(expiresAt, 'd MMMM yyyy')}`;
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const { clock } = useServices();
  const entitlement = useLoadedRecord(tables.entitlements, ENTITLEMENT_ID);
  const isPremium = useIsPremium();
  if (!entitlement?.active)
    return { kind: 'free', title: 'Free plan', detail: 'Yours for as long as you like' };
  if (!isPremium)
    return { kind: 'stale', title: 'Premium is paused', detail: 'Go online to confirm your plan' };
  const detail = describeRenewal(entitlement, clock.now());
  return { kind: 'premium', title: `Premium, ${entitlement.plan}`, detail };
}
