import { useEffect, useState } from 'react';

import { useServices } from '../../services/services';
import type { SubscriptionPlan } from '../../services/subscription-service';
import { useIsOnline } from '../../services/use-device-state';
import { useSettings } from '../../storage/settings';

export interface PlansQuery {
  status: 'loading' | 'ready' | 'failed' | 'offline';
  plans: SubscriptionPlan[];
  retry: () => void;
}

/** Loads the plans with the store's prices, and again when the connection returns. */
export function usePlans(): PlansQuery {
  const { subscriptionService } = useServices();
  const { anonId } = useSettings();
  const isOnline = useIsOnline();
  // `undefined` while loading, and empty after a failure.
  const [plans, setPlans] = useState<SubscriptionPlan[]>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    subscriptionService.getPlans(anonId).then(
      (loadedPlans) => isCurrent && setPlans(loadedPlans),
      () => isCurrent && setPlans([]),
    );
    return () => {
      isCurrent = false;
    };
  }, [subscriptionService, anonId, isOnline, retryCount]);

  function reloadPlans(): void {
    setPlans(undefined);
    setRetryCount((count) => count + 1);
  }

  if (!isOnline) return { status: 'offline', plans: [], retry: reloadPlans };
  if (!plans) return { status: 'loading', plans: [], retry: reloadPlans };
  return { status: plans.length > 0 ? 'ready' : 'failed', plans, retry: reloadPlans };
}
