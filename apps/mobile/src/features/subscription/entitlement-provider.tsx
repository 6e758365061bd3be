import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createEntitlementCache, type EntitlementCache } from './entitlement-cache';
import { useServices } from '../../services/services';
import { useRequiredContext } from '../../services/use-required-context';
import { useStorage } from '../../storage/storage-provider';

const EntitlementCacheContext = createContext<EntitlementCache | undefined>(undefined);

/** Refreshes the entitlement at start, on return, on reconnection and on a late transaction. */
export function EntitlementProvider({ children }: PropsWithChildren): ReactElement {
  const storage = useStorage();
  const { subscriptionService, clock, appStatus, isOnline } = useServices();
  const cache = useMemo(
    () => createEntitlementCache(storage, subscriptionService, clock),
    [storage, subscriptionService, clock],
  );

  useEffect(() => {
    function refreshIfPossible(): void {
      if (appStatus.getValue() !== 'active' || !isOnline.getValue()) return;
      // After a failure the cached entitlement applies until the next attempt.
      cache.refreshEntitlement().catch(() => undefined);
    }

    refreshIfPossible();
    const unsubscribers = [
      appStatus.subscribe(refreshIfPossible),
      isOnline.subscribe(refreshIfPossible),
      subscriptionService.addTransactionListener(refreshIfPossible),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [cache, appStatus, isOnline, subscriptionService]);

  return <EntitlementCacheContext value={cache}>{children}</EntitlementCacheContext>;
}

export function useEntitlementCache(): EntitlementCache {
  return useRequiredContext(EntitlementCacheContext, 'EntitlementProvider');
}
