import type { SafetyPlanPart, SafetyPlanTexts } from '@cbt/core';
import { useState } from 'react';

import { useServices } from '../../services/services';
import { useObservable } from '../../services/use-device-state';
import type { SaveStatus } from '../../storage/autosaver';
import { updateSafetyPlan, useSafetyPlan, type SafetyPlanChanges } from '../../storage/safety-plan';
import { useAutosaver } from '../../storage/use-autosaver';
import type { QueryResult } from '../../storage/use-storage-query';

interface PlanDraft extends QueryResult<SafetyPlanTexts> {
  saveStatus: SaveStatus;
  changeText: (part: SafetyPlanPart, text: string) => void;
  /** Resolves to whether every change is committed. */
  flushChanges: () => Promise<boolean>;
}

/** The stored plan with the user's changes applied. Each change is autosaved. */
export function usePlanDraft(): PlanDraft {
  const { clock } = useServices();
  const savedPlan = useSafetyPlan();
  const autosaver = useAutosaver(updateSafetyPlan);
  const saveStatus = useObservable(autosaver.status);
  const [changes, setChanges] = useState<SafetyPlanChanges>();

  function changeText(part: SafetyPlanPart, text: string): void {
    const nextChanges = { ...changes, [part]: text, updatedAt: clock.now().toISOString() };
    setChanges(nextChanges);
    autosaver.schedule(nextChanges);
  }

  return {
    ...savedPlan,
    data: savedPlan.data && { ...savedPlan.data, ...changes },
    saveStatus,
    changeText,
    flushChanges: autosaver.flush,
  };
}
