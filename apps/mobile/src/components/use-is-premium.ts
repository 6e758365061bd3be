import { ENTITLEMENT_ID, isEntitlementActive } from '@cbt/core';

import { useClockValue } from '../services/use-clock';
import { tables } from '../storage/tables';
import { useLoadedRecord } from '../storage/use-records';

export function useIsPremium(): boolean {
  const entitlement = useLoadedRecord(tables.entitlements, ENTITLEMENT_ID);
  return useClockValue((now) => isEntitlementActive(entitlement, now));
}
