import type { MiniPlan } from '@cbt/core';

import { selectById, type Selection } from './record-sql';
import type { Storage } from './storage';
import { tables } from './tables';

/** Unfinished plans first, each group from the most recently changed. */
export const allPlansSelection: Selection = { orderBy: 'status DESC, sort_key DESC' };

/** Of the plans with a step left to do, the one that changed most recently. */
export const currentPlanSelection: Selection = {
  where: "status = 'started' AND json_valid(json) AND json_array_length(json, '$.steps') > 0",
  orderBy: 'sort_key DESC',
  limit: 1,
};

export function saveMiniPlan(storage: Storage, plan: MiniPlan): Promise<void> {
  return storage.write(({ putRecord }) => putRecord(tables.miniPlans, plan));
}

/** Leaves a stored plan with the same id as it is, so that saving twice keeps its progress. */
export function addMiniPlan(storage: Storage, plan: MiniPlan): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    if (!(await getRecord(tables.miniPlans, plan.id))) await putRecord(tables.miniPlans, plan);
  });
}

export function deleteMiniPlan(storage: Storage, id: string): Promise<void> {
  return storage.write(({ deleteRecords }) => deleteRecords(tables.miniPlans, selectById(id)));
}

/** Stores a plan that is being written for only as long as it holds any text. */
export function saveDraftPlan(storage: Storage, plan: MiniPlan): Promise<void> {
  const isEmpty = plan.title === '' && plan.steps.length === 0;
  return isEmpty ? deleteMiniPlan(storage, plan.id) : saveMiniPlan(storage, plan);
}

export function togglePlanStep(
  storage: Storage,
  planId: string,
  stepIndex: number,
  now: Date,
): Promise<void> {
  return storage.write(async ({ getRecord, putRecord }) => {
    const plan = await getRecord(tables.miniPlans, planId);
    if (!plan) return;
    const steps = plan.steps.map((step, index) =>
      index === stepIndex ? { ...step, done: !step.done } : step,
    );
    await putRecord(tables.miniPlans, { ...plan, steps, updatedAt: now.toISOString() });
  });
}
