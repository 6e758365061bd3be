import type { PlanId } from '@cbt/core';
import { useRef, useState } from 'react';

import { useEntitlementCache } from './entitlement-provider';
import { requestFailureMessages } from '../../components/ai-notices';
import { confirmWrite } from '../../components/save-failure';
import { getRequestFailure } from '../../services/request-error';
import { useServices } from '../../services/services';
import { useSettings } from '../../storage/settings';
import { showToast } from '../../ui/toast';

type Operation = 'buy' | 'restore' | 'check';
export type IncompleteOutcome = 'pending' | 'unverified';

interface Purchases {
  runningOperation: Operation | undefined;
  /** Set once a purchase has started and has yet to unlock Premium. */
  incompleteOutcome: IncompleteOutcome | undefined;
  buyPlan: (planId: PlanId) => void;
  restorePurchases: () => void;
  checkPurchase: () => void;
}

/** Runs one store operation at a time, and tells the user how it ended. */
export function usePurchases(): Purchases {
  const { subscriptionService } = useServices();
  const { anonId } = useSettings();
  const cache = useEntitlementCache();
  const isRunning = useRef(false);
  const [runningOperation, setRunningOperation] = useState<Operation>();
  const [incompleteOutcome, setIncompleteOutcome] = useState<IncompleteOutcome>();

  async function runOperation(operation: Operation, runSteps: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setRunningOperation(operation);
    try {
      await runSteps();
    } catch (error) {
      showToast('error', requestFailureMessages[getRequestFailure(error)]);
    }
    isRunning.current = false;
    setRunningOperation(undefined);
  }

  async function buyPlan(planId: PlanId): Promise<void> {
    const result = await subscriptionService.purchase(anonId, planId);
    if (result.outcome === 'purchased') {
      const isSaved = await confirmWrite(cache.recordPurchase(result.entitlement));
      if (!isSaved) setIncompleteOutcome('unverified');
    } else if (result.outcome === 'refused') {
      showToast('error', requestFailureMessages['purchase-refused']);
    } else if (result.outcome !== 'cancelled') {
      setIncompleteOutcome(result.outcome);
    }
  }

  async function restorePurchases(): Promise<void> {
    const status = await subscriptionService.restore(anonId);
    if (!status.active) showToast('info', 'There’s nothing to restore for this store account.');
    else if (await confirmWrite(cache.recordPurchase(status)))
      showToast('success', 'Premium restored');
  }

  async function checkPurchase(): Promise<void> {
    const status = await cache.refreshEntitlement();
    if (!status.active) showToast('info', 'Not confirmed yet. Premium unlocks as soon as it is.');
  }

  return {
    runningOperation,
    incompleteOutcome,
    buyPlan: (planId) => void runOperation('buy', () => buyPlan(planId)),
    restorePurchases: () => void runOperation('restore', restorePurchases),
    checkPurchase: () => void runOperation('check', checkPurchase),
  };
}
