import { emptySafetyPlanTexts, SAFETY_PLAN_ID, type SafetyPlanTexts } from '@cbt/core';

import type { Storage } from './storage';
import { tables } from './tables';
import { useRecord } from './use-records';
import type { QueryResult } from './use-storage-query';

export interface SafetyPlanChanges extends Partial<SafetyPlanTexts> {
  updatedAt: string;
}

export function updateSafetyPlan(storage: Storage, changes: SafetyPlanChanges): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const texts = (await getRecord(tables.safetyPlans, SAFETY_PLAN_ID)) ?? emptySafetyPlanTexts;
    await putRecord(tables.safetyPlans, { ...texts, ...changes, id: SAFETY_PLAN_ID });
  });
}

/** A plan that has not been started loads as empty texts. */
export function useSafetyPlan(): QueryResult<SafetyPlanTexts> {
  const result = useRecord(tables.safetyPlans, SAFETY_PLAN_ID);
  if (result.status !== 'ready') return result;
  return { ...result, data: result.data ?? emptySafetyPlanTexts };
}
